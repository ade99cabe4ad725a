// The longest names that the app accepts, and names in other scripts.
export const LONG_TEAM_NAMES = {
  homeName: 'Wolverhampton Wanderers Vets A',
  awayName: 'Локомотив Нижний Новгород U-18',
};
export const LONG_FORMAT_NAME = 'Northumberland Veterans Shield';
export const LONG_PLAYER_NAME = 'Maximiliano Fernández-Wojciechowski Jnr.';
export const LONG_NUMBERED_NAME = '#88 Oluwadamilare Featherstonehaugh-Okon';
export const LONG_NOTE =
  'Goalkeeper treated for a head injury after colliding with the post at the corner';
export const ROSTER = [
  LONG_PLAYER_NAME,
  LONG_NUMBERED_NAME,
  '孫興民',
  'محمد صلاح',
  'Γιώργος',
  'Sam Lee',
  'Kim Lee',
  'Ng 🧤',
];
