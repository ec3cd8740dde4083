const CREATE_TABLES = `
  CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) <= 60),
    address TEXT NOT NULL CHECK (length(address) <= 120),
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    mapImageUri TEXT,
    mapsLink TEXT NOT NULL,
    providerRef TEXT NOT NULL
  );

  CREATE TABLE cards (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('meeting', 'route')),
    title TEXT NOT NULL CHECK (length(title) <= 60),
    isTitleEdited INTEGER NOT NULL CHECK (isTitleEdited IN (0, 1)),
    landmark TEXT NOT NULL CHECK (length(landmark) <= 60),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    templateId TEXT,
    placeId TEXT REFERENCES places (id) DEFERRABLE INITIALLY DEFERRED,
    dateTime TEXT,
    dateMode TEXT NOT NULL CHECK (dateMode IN ('none', 'date', 'time', 'both')),
    layout TEXT NOT NULL CHECK (layout IN ('card', 'photoOnly')),
    languageCode TEXT,
    isFavorite INTEGER NOT NULL CHECK (isFavorite IN (0, 1)),
    status TEXT NOT NULL CHECK (status IN ('draft', 'exported')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    thumbnailUri TEXT NOT NULL,
    searchText TEXT NOT NULL
  );
  CREATE UNIQUE INDEX cardsByPlace ON cards (placeId);
  CREATE INDEX cardsByEditDate ON cards (updatedAt, id, searchText);
  CREATE INDEX favoriteCardsByEditDate ON cards (updatedAt, id) WHERE isFavorite = 1;
  CREATE INDEX placedCardsByEditDate ON cards (updatedAt) WHERE placeId IS NOT NULL;

  CREATE TABLE photoLayers (
    id TEXT PRIMARY KEY NOT NULL,
    cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL CHECK ("order" BETWEEN 0 AND 3),
    sourceUri TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    cropX REAL NOT NULL CHECK (cropX BETWEEN 0 AND 1),
    cropY REAL NOT NULL CHECK (cropY BETWEEN 0 AND 1),
    cropW REAL NOT NULL CHECK (cropW > 0 AND cropW <= 1),
    cropH REAL NOT NULL CHECK (cropH > 0 AND cropH <= 1),
    direction TEXT CHECK (direction IN ('straight', 'left', 'right', 'back', 'up', 'down', 'arrive')),
    instruction TEXT NOT NULL CHECK (length(instruction) <= 120),
    UNIQUE (cardId, "order")
  );

  CREATE TABLE annotations (
    id TEXT PRIMARY KEY NOT NULL,
    photoLayerId TEXT NOT NULL REFERENCES photoLayers (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('arrow', 'circle', 'text', 'mosaic')),
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL CHECK (w > 0),
    h REAL NOT NULL CHECK (h > 0),
    rotation REAL NOT NULL,
    color TEXT NOT NULL,
    text TEXT CHECK (length(text) <= 60),
    strokeWidth REAL NOT NULL CHECK (strokeWidth >= 0),
    source TEXT NOT NULL CHECK (source IN ('manual', 'faceDetect', 'ocr')),
    UNIQUE (photoLayerId, "order")
  );

  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, jsonValue TEXT NOT NULL);

  CREATE TABLE pendingFileCleanups (cardId TEXT PRIMARY KEY NOT NULL)
`;

/** Entry N upgrades `user_version` N to N + 1. Append only: a released entry never changes. */
export const MIGRATIONS = [CREATE_TABLES];
