import { TEMPLATE_CATEGORIES, TEMPLATES } from '../templates';

test.each(TEMPLATE_CATEGORIES)('%s has at least three templates', (category) => {
  expect(
    TEMPLATES.filter((template) => template.category === category).length,
  ).toBeGreaterThanOrEqual(3);
});
