import { isMisappliedAuthor } from './nameUsages';

it.each(['auct.', 'auct. non Nyl.', 'sensu Vain.'])('reads "%s" as a misapplication', (author) => {
  expect(isMisappliedAuthor(author)).toBe(true);
});

it.each(['L.', 'Nyl. non auct.', 'L. sensu lato'])('reads "%s" as the proper sense', (author) => {
  expect(isMisappliedAuthor(author)).toBe(false);
});
