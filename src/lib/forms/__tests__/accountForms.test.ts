import { extractSignInCode, signInFormSchema } from '../accountForms';

it.each([
  '481702',
  '481 702',
  '481-702',
  ' 481702\n',
  'Valid for 10 minutes: 481702',
  '４８１７０２',
])('extracts the code from %j', (text) => {
  expect(extractSignInCode(text)).toBe('481702');
});

it.each(["o'neill+club@example.co.uk", 'jürgen@münchen.example'])(
  'accepts the address %s',
  (email) => {
    expect(signInFormSchema.parse({ email })).toEqual({ email });
  },
);

it.each(['alex', 'alex@example', 'alex morgan@example.com', 'alex@example.com.'])(
  'refuses the address %s',
  (email) => {
    expect(signInFormSchema.safeParse({ email }).success).toBe(false);
  },
);
