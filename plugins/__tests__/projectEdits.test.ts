import { addUploaderEditStep, removeTransportBackend } from '../withoutMlKitUploads';
import { addShareReplayGuard } from '../withoutShareReplay';

describe.each([
  {
    edit: addUploaderEditStep,
    source: 'post_install do |installer|\n  react_native_post_install(installer)\nend\n',
    expectedOrder: /post_install do[^]*disableTransportUploader[^]*react_native_post_install/,
    fileName: 'Podfile',
  },
  {
    edit: addShareReplayGuard,
    source: 'fun onCreate(savedInstanceState: Bundle?) {\n  super.onCreate(null)\n}\n',
    expectedOrder: /fun onCreate[^]*savedInstanceState != null[^]*super\.onCreate/,
    fileName: 'MainActivity.kt',
  },
])('the edit of $fileName', ({ edit, source, expectedOrder, fileName }) => {
  test('is inserted before its anchor', () => {
    expect(edit(source)).toMatch(expectedOrder);
  });

  test('is not repeated by a second prebuild', () => {
    expect(edit(edit(source))).toBe(edit(source));
  });

  test('names the file when the template has changed', () => {
    expect(() => edit('another template')).toThrow(`no line of ${fileName} matches`);
  });
});

test('marks the transport backend for removal once and keeps other services', () => {
  const otherService = { $: { 'android:name': '.OtherService' } };
  const application = { $: { 'android:name': '.MainApplication' }, service: [otherService] };
  const original = { manifest: { $: {}, application: [application] } };

  const { manifest } = removeTransportBackend(removeTransportBackend(original));

  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  expect(manifest.application[0].service).toEqual([
    otherService,
    {
      $: {
        'android:name': expect.stringContaining('TransportBackendDiscovery'),
        'tools:node': 'remove',
      },
    },
  ]);
});
