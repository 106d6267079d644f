import { nameSchema } from '@lidmark/domain';

test.each(['', ' ', '\u200b', '\u200b \u00ad'])('refuses the invisible name %j', (name) => {
  expect(nameSchema.safeParse(name).error?.issues).toMatchObject([{ message: 'Enter a name' }]);
});
