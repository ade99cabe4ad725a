import { getInitials } from './initials';

test.each([
  ['Riverside Lions', 'RL'],
  ['Eastfield', 'E'],
  ['St Marys', 'SM'],
  ["st. mary's juniors", 'SM'],
  ["Queen's", 'Q'],
  ['Brighton & Hove', 'BH'],
  ['E\u0301toile (B)', 'ÉB'],
  ['النصر الرياضي', 'نر'],
  ['ßeta', 'S'],
  ['динамо киев', 'ДК'],
  ['𠮷田', '𠮷'],
  ['🦁 Lions', 'L'],
  ['👩🏽\u200d🦰🦁', '👩🏽\u200d🦰'],
  ['🇧🇷🇵🇹', '🇧🇷'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
