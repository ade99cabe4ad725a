import { resolvePlayerLabel } from './resolvePlayerLabel';

test.each([
  ['sam  lee', ['#7 Sam Lee', 'Sam'], '#7 Sam Lee'],
  ['7 Sam Lee', ['#7 Sam Lee'], '#7 Sam Lee'],
  ['#7 sam lee', ['7 Sam Lee', '#7 Kim'], '7 Sam Lee'],
  ['YILMAZ', ['Yılmaz'], 'Yılmaz'],
  ['ilkay', ['#8 İlkay'], '#8 İlkay'],
  ['GROSS', ['Groß'], 'Groß'],
  ['8', ['#8', '#18'], '#8'],
  ['#8', ['8'], '8'],
  ['07', ['#7 Sam Lee'], '#7 Sam Lee'],
  ['No. 7', ['7 Sam Lee'], '7 Sam Lee'],
  ['٧', ['#7 Sam Lee', '#7 Sam Lee'], '#7 Sam Lee'],
  ['sam', ['#7 Sam', 'Sam'], 'Sam'],
  ['7', ['#7', '7'], '7'],
  ['7', ['#7 Sam', '#7'], '#7'],
  ['07', ['7', '#7'], '#7'],
  ['Jose', ['José', 'Jose'], 'Jose'],
  ['YILMAZ', ['Yılmaz', 'YILMAZ'], 'YILMAZ'],
])('%j among %j is %j', (text, knownLabels, label) => {
  expect(resolvePlayerLabel(text, knownLabels)).toEqual({
    label,
    isKnown: true,
    candidateLabels: [],
  });
});

test.each([
  ['Jose', 'José'],
  ['Odegaard', '#8 Martin Ødegaard'],
  ['Mueller', 'Müller'],
  ['احمد', 'أحمد'],
  ['DeBruyne', 'De Bruyne'],
  ['DeBruyne', 'Kevin De Bruyne'],
  ['K.Lee', 'K. Lee'],
  ['ONeill', 'Sam O’Neill'],
  ['Lee', '#7 Sam Lee'],
  ['S. Lee', 'Sam Lee'],
  ['SL', 'Sam Lee'],
  ['Sam Lee', 'Lee, Sam'],
  ['Sam Lee', 'Lee'],
  ['田中', '田中太郎'],
  ['흥민', '손흥민'],
  ['7 Kim', '#7 Sam Lee'],
  ['7 Sam Lee', '#7'],
  ['7 Sam Lee', 'Sam Lee'],
  ['9 Sam Lee', '#7 Sam Lee'],
  ['Sam Lee 7', '#7 Sam Lee'],
])('%j stays as typed, with %j as a candidate', (text, knownLabel) => {
  expect(resolvePlayerLabel(text, ['#3 Robin', knownLabel])).toEqual({
    label: text,
    isKnown: false,
    candidateLabels: [knownLabel],
  });
});

test.each([
  ['07', ['#7 Sam', '#9 Jo', '#7 Kim'], '#7', ['#7 Sam', '#7 Kim']],
  [
    'sam',
    ['Sam Lee', '#7 Sam', '#9 Sam'],
    'sam',
    ['#7 Sam', '#9 Sam', 'Sam Lee'],
  ],
  [
    '7 Lee',
    ['#9 Kim Lee', '#7 Jo', '#7 Sam Lee'],
    '7 Lee',
    ['#7 Sam Lee', '#7 Jo', '#9 Kim Lee'],
  ],
])(
  '%j among %j has ranked candidates',
  (text, knownLabels, label, candidateLabels) => {
    expect(resolvePlayerLabel(text, knownLabels)).toEqual({
      label,
      isKnown: false,
      candidateLabels,
    });
  },
);

test.each([
  ['Sam Jones', 'Sam Jones'],
  ['Samuel', 'Samuel'],
  ['K. Lee', 'K. Lee'],
  ['Player 1', 'Player 1'],
  ['🦁', '🦁'],
  ['9 Kim', '9 Kim'],
  ['09', '#9'],
  ['No. ٩', '#9'],
])('%j is the new player %j', (text, label) => {
  expect(resolvePlayerLabel(text, ['#7 Sam Lee', 'Player 12', '🧤'])).toEqual({
    label,
    isKnown: false,
    candidateLabels: [],
  });
});
