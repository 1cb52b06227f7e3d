import {
  cancels,
  comments,
  commentsOnEvent,
  deletes,
  findsItGone,
  reads,
  reserves,
  seesIt,
  sharesAddress,
  writes,
} from './beats';
import {neighbourNamed} from './neighbours';
import type {Sequel} from './story';

/** What happened after a post, by its title. The numbers are minutes ago. */
export const SEQUELS: Record<string, Sequel> = {
  'Timber dining chair': {beats: [seesIt('Priya', 4)]},
  'Cactus in a clay pot': {beats: [seesIt('Leo', 50)]},
  'Mantel clock': {beats: [findsItGone('Grace', 180), findsItGone('Mei', 40)]},
  'Broom and bucket': {beats: [findsItGone('Omar', 95)]},
  'Wind-up alarm clock': {beats: [deletes('Maya', 2000)]},
  'Quillet St clear-out': {beats: [cancels('Maya', 900)]},
  'Box of paperbacks': {
    beats: [
      comments('Tom', 190, 'Is there any science fiction in there?'),
      comments('Isla', 170, 'A couple, right at the bottom. Have a dig!'),
    ],
  },
  'Blue sofa and floor lamp': {
    beats: [
      comments(
        'Leo',
        25,
        'Would it fit in the back of a ute? I can come by this afternoon.',
      ),
      comments(
        'Grace',
        18,
        'It should. It’s 150 cm long and the legs come off.',
      ),
    ],
  },
  'Framed landscape print': {
    beats: [
      comments('Isla', 75, 'Just walked past. It’s even nicer in person.'),
      seesIt('Isla', 74),
    ],
  },
  'Over-ear headphones': {
    beats: [comments('Leo', 140, 'Are they wireless?')],
  },
  'Three-family garage sale': {
    beats: [
      commentsOnEvent('Priya', 600, 'Will there be any desks?'),
      commentsOnEvent(
        'Leo',
        560,
        'Two! I’ll keep the small one aside until you get here.',
      ),
    ],
  },
  'Lemons and fresh herbs': {
    beats: [
      commentsOnEvent(
        'Grace',
        300,
        'Lovely. I’ll bring you a jar of lemon butter.',
      ),
    ],
  },
  'Red commuter bike': {
    threads: [
      [
        writes(
          'Tom',
          29,
          'Hi Maya! Is the bike still free? I could collect it today.',
        ),
        writes('Maya', 12, 'It’s yours. I’ll pump up the tyres.'),
        reserves('Maya', 11, 3),
        sharesAddress('Maya', 10, neighbourNamed('Maya').home),
        writes('Tom', 3, 'Brilliant, thank you. See you soon!'),
      ],
      [
        writes('Omar', 22, 'Would the bike suit someone who is 180 cm?'),
        writes(
          'Maya',
          9,
          'It would, but someone has just asked. You’re next if it falls through.',
        ),
        reads('Omar', 7),
      ],
    ],
  },
  'Pot plants for a balcony': {
    threads: [
      [
        writes(
          'Noah',
          48,
          'I have two spare jade plants. Would you like them?',
        ),
      ],
    ],
  },
  'Vegetarian cookbooks': {
    threads: [
      [
        writes('Maya', 280, 'I’d love these, if they’re still going.'),
        writes('Isla', 245, 'They are! Would tomorrow suit?'),
        writes('Maya', 240, 'Perfect. I’ll message before I set off.'),
      ],
    ],
  },
  'Enamel teapot': {
    threads: [
      [
        writes('Priya', 35, 'What a beauty. Could I pick it up tomorrow?'),
        writes('Grace', 28, 'Of course, dear. I’ll put it aside.'),
        reserves('Grace', 27, 26),
      ],
    ],
  },
  'Inkjet printer': {
    threads: [
      [writes('Walter', 130, 'I only need the scanner. Is the cable with it?')],
    ],
  },
};
