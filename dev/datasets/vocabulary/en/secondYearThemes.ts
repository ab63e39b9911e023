export const secondYearThemes = {
  koteZanshin: {
    text: 'Show zanshin after kote',
    achieved: [
      'Closed in straight after kote, kensen on the throat.',
      '{partner} nodded at my kote. The zanshin made the point.',
    ],
    soso: ['Zanshin only when I already know that the kote landed.'],
    not: [
      'Ducked after kote again and got men on the way out.',
      'Stopped to see whether the kote had landed.',
    ],
    advice: [
      'After kote, close the distance. Do not twist away.',
      'Zanshin is being ready for the next cut, not a pose.',
      'Keep your eyes on mine when you cut kote.',
    ],
  },
  leftHand: {
    text: 'Keep the left hand centered',
    achieved: [
      'Left hand stayed at the navel even when {partner} rushed me.',
      'Did not block once. Got hit, but saw everything.',
    ],
    soso: ['The left hand holds against men and jumps at any feint.'],
    not: [
      'Left hand over my head at the first sign of trouble.',
      'Blocked, blocked, blocked, and lost gyaku-do.',
    ],
    advice: [
      'When the left hand moves, the heart has moved.',
      'One fist from the navel, and leave it there.',
      'Being hit in practice costs nothing. Stop blocking.',
    ],
  },
  kaeshiDo: {
    text: 'Try kaeshi-do against men',
    achieved: [
      'Drew {partner}’s men and the do rang across the hall.',
      'Receive and cut felt like one movement at last.',
    ],
    soso: ['Kaeshi-do connects, but too deep on the shinai.'],
    not: [
      'Late on kaeshi-do and hit {partner} on the elbow.',
      'Received the men too close to my head to turn the shinai.',
    ],
    advice: [
      'Meet the men out in front, then cut do while they are still in front of you.',
      'Mind the blade angle on do. That one was flat.',
      'Kaeshi-do starts with seme to men.',
    ],
  },
  posture: {
    text: 'Stay upright when tired',
    achieved: [
      'Still standing tall in the last kakari-geiko.',
      'Kept the neck against the collar, and breathing was easier too.',
    ],
    soso: ['Posture held until the last ten minutes.'],
    not: ['Folded at the waist by the fourth partner.', 'Chin out, head first. The mirror was not kind.'],
    advice: [
      'Tired kendo is your real kendo. Make it tidy.',
      'Pull the chin in and look from the top of a mountain.',
      'You lean because you want to reach. Bring the hips.',
    ],
  },
  holdGround: {
    text: 'Do not step back under pressure',
    achieved: [
      'Went half a step forward whenever I wanted to go back.',
      'Held my ground and {partner} was the one who fidgeted.',
    ],
    soso: ['Feet stayed put, but I leaned away.'],
    not: ['Ended up with my back to the wall twice.', 'One step from {partner} and I gave up two.'],
    advice: [
      'If you must give ground, keep pressing with the kensen.',
      'When it feels worst, it is just as bad for the other person.',
      'Answer seme with seme.',
    ],
  },
  suriage: {
    text: 'Men-suriage-men',
    achieved: [
      'Suriage with hardly a sound, and the men was open.',
      'Two suriage-men on {partner}, both going forward.',
    ],
    soso: ['Suriage works in drills, when I know what is coming.'],
    not: ['My suriage is still a block and then a cut.', 'Swept too wide and lost the line.'],
    advice: [
      'Suriage is part of the upswing. Use the side of the blade.',
      'Draw a small half circle, no bigger than a rice bowl.',
      'Let them commit first. You are answering too early.',
    ],
  },
  breathing: {
    text: 'Breathe out through the cut',
    achieved: [
      'Long breaths out, and I had something left at the end.',
      'Noticed {partner} breathing in, and went.',
    ],
    soso: ['Breathing is calm until the first exchange.'],
    not: [
      'Held my breath and was finished after two partners.',
      'Shoulders heaving. Anyone could see when to hit me.',
    ],
    advice: [
      'Short in, long out. Never show the in-breath.',
      'Breathe in mokuso the way you want to breathe in jigeiko.',
      'Put the breath below the navel and the shoulders will drop.',
    ],
  },
  longDistance: {
    text: 'Strike from one step further out',
    achieved: [
      'Reached {partner} from where the tips barely cross.',
      'Started the exchange further out and had time to look.',
    ],
    soso: ['I reach from further out, but only by leaning.'],
    not: ['Crept in close again before I dared to cut.', 'Every long men landed on the grille.'],
    advice: [
      'Find your own one-step distance. It is not the same as mine.',
      'The match starts where the tips touch.',
      'You are too close. Cut with the monouchi.',
    ],
  },
  gaze: {
    text: 'Watch the eyes, not the target',
    achieved: [
      'Kept my eyes up and kote went in unannounced.',
      'Looked at all of {partner} at once and everything seemed slower.',
    ],
    soso: ['Eyes stay up for men and drop for do.'],
    not: ['{partner} says I stare at the kote before I go for it.', 'Shut my eyes in ai-men.'],
    advice: [
      'Look as you would at a distant mountain.',
      'Your eyes tell me the target a full second early.',
      'Do not lose sight of me as you turn.',
    ],
  },
  harai: {
    text: 'Open the kamae with harai',
    achieved: [
      'Harai from ura as {partner} stepped in, and a clean kote.',
      'A small harai from the wrists was enough.',
    ],
    soso: ['The harai opens them, but my cut comes a beat late.'],
    not: [
      'Swung at the shinai and missed it altogether.',
      'My own kensen went further off line than theirs.',
    ],
    advice: [
      'Harai when they step, forward or back. The grip is weak then.',
      'Strike the middle of the shinai, not the tip.',
      'Harai and cut in a single breath.',
    ],
  },
  againstJodan: {
    text: 'Keep moving against jodan',
    achieved: [
      'Drilled against jodan: kept circling right and reached the left kote.',
      'In the jodan drill I went forward as the katate-men came, and it missed.',
    ],
    soso: ['Moved well in the jodan drill but never attacked.'],
    not: ['Froze at exactly the distance that jodan likes.', 'Hands go up as soon as I face jodan.'],
    advice: [
      'Against jodan, put your kensen on the left fist.',
      'Never go straight back from jodan.',
      'The moment after a one-handed cut is yours.',
    ],
  },
  tsuki: {
    text: 'Tsuki from the hips',
    achieved: ['Eight of ten tsuki on target in drills.', 'Just thinking of tsuki made my men stronger.'],
    soso: ['Tsuki lands when I go slowly.'],
    not: [
      'Missed tsuki and marked {partner}’s neck. Felt awful.',
      'Poked with the arms and the hips stayed home.',
    ],
    advice: [
      'Tsuki is a step, with the hands wrung inward.',
      'Pull back to kamae as fast as you went in.',
      'A timid tsuki is the dangerous one.',
    ],
  },
};
