export const firstYearThemes = {
  bigMen: {
    text: 'Big men in one beat',
    achieved: [
      'Up and down in one swing, with no pause on top.',
      'Big men felt light today. Shoulders, not elbows.',
    ],
    soso: ['One beat in suburi, two with a partner.'],
    not: ['Still stopping at the top of the swing.', 'The tip drops behind my back on the way up.'],
    advice: [
      'Lift in order to cut. They are not two things.',
      'Big, correct and slow first. Speed comes by itself.',
      'Do not loosen the left little finger overhead.',
    ],
  },
  kirikaeshi: {
    text: 'Kirikaeshi in one breath',
    achieved: ['All nine cuts and the men in one breath.', 'Kirikaeshi stayed sharp to the last set.'],
    soso: ['One breath, but only by making the cuts small.'],
    not: ['Ran out of air at the sixth cut.', 'Was hitting {partner}’s shinai instead of aiming at the men.'],
    advice: [
      'In kirikaeshi the left fist goes up and down the center line.',
      'I can tell your grade from your kirikaeshi.',
      'Forty-five degrees on both sides. Your left side is flat.',
    ],
  },
  fumikomi: {
    text: 'Land the cut and the foot together',
    achieved: ['Foot, cut and voice made one sound.', 'Fumikomi with the whole sole, and no sore heel.'],
    soso: ['Together on men. On kote the foot is late.'],
    not: ['The foot lands well before the shinai.', 'Bruised the right heel again.'],
    advice: [
      'Send the knee forward. Do not lift it.',
      'Spirit, sword and body. Yours arrive one at a time.',
      'Do not try to make a noise with the foot.',
    ],
  },
  kata: {
    text: 'Learn all ten kata by heart',
    achieved: [
      'All ten kata, both sides, with no prompting.',
      'The kodachi kata with {partner} finally flowed.',
    ],
    soso: ['Know the order of the kata, not yet the distances.'],
    not: ['Wrong foot in the seventh kata again.', 'Went blank at the second kodachi kata.'],
    advice: [
      'Uchidachi leads and shidachi follows, even in the bow.',
      'In kata, cut to reach. Otherwise there is nothing to evade.',
      'Keep the connection for all five steps back.',
    ],
  },
  followThrough: {
    text: 'Go straight through after men',
    achieved: ['Went straight through and {partner} had to step aside.', 'Three fast steps after every men.'],
    soso: ['Straight, but slowing down too soon.'],
    not: ['Veering right before the cut even lands.', 'Arms fly up after men as if cheering.'],
    advice: [
      'Go through me, not around me.',
      'Leave the hands at the height of the cut.',
      'Speed up after the cut.',
    ],
  },
  turn: {
    text: 'Turn around ready to cut',
    achieved: [
      'Turned in kamae and caught {partner} following me.',
      'Nobody got a free men on my turn today.',
    ],
    soso: ['Ready after the turn, but too close.'],
    not: ['Hit on the turn by {partner}, twice.', 'I step back after turning without noticing.'],
    advice: [
      'Turn and take one step forward.',
      'Turn toward your partner, never away.',
      'You rest after each cut. Rest after practice.',
    ],
  },
  smallKote: {
    text: 'Small, sharp kote',
    achieved: [
      'Kote just over the tip of the shinai, with a nice snap.',
      'Took {partner}’s kote as the hands lifted.',
    ],
    soso: ['Kote is smaller now but has no weight.'],
    not: ['Hit the tsuba more often than the kote.', 'Cutting kote from the side again.'],
    advice: [
      'Step toward my right foot and cut straight.',
      'Kote and men should look the same until the last moment.',
      'Cut through the wrist, not onto it.',
    ],
  },
  koteMen: {
    text: 'Kote-men without a pause',
    achieved: [
      'Kote-men in one rhythm, and both were real cuts.',
      '{partner} blocked the kote and the men was free.',
    ],
    soso: ['Fast kote-men, but the kote is only a tap.'],
    not: ['Too close for the men after kote.', 'Feet got tangled between kote and men.'],
    advice: [
      'Mean the kote. The men is for when it fails.',
      'Two cuts need the left foot twice.',
      'Make the first step short.',
    ],
  },
  hikiWaza: {
    text: 'Hiki-men from tsubazeriai',
    achieved: [
      'Pushed, felt {partner} push back, and hiki-men was open.',
      'Got well clear after every hiki-men.',
    ],
    soso: ['Hiki-men lands, but I retreat too slowly.'],
    not: ['Just rested in tsubazeriai.', 'No fumikomi going backward.'],
    advice: [
      'Tsubazeriai is the closest distance. Stay awake there.',
      'Unbalance first, then cut going back.',
      'The left foot goes back first, and far.',
    ],
  },
  taiatari: {
    text: 'Taiatari with the hips',
    achieved: [
      'Hands low in taiatari, and {partner} actually moved.',
      'Took every taiatari without losing a step.',
    ],
    soso: ['Good contact, but no cut after it.'],
    not: ['Bounced off {partner} like a ball.', 'Shoving with the arms again.'],
    advice: ['Meet navel to navel.', 'Keep the head back in taiatari.', 'Receive by stepping in a little.'],
  },
  sonkyo: {
    text: 'Be ready from sonkyo',
    achieved: [
      'Stood up from sonkyo already pressing.',
      'Matched {partner}’s breathing from the bow onward.',
    ],
    soso: ['Steady sonkyo, but I drift right on standing.'],
    not: ['Wobbled in sonkyo in front of everyone.', 'Lost the first point before I had settled.'],
    advice: [
      'It begins at the bow, not at “hajime”.',
      'Rise from sonkyo half a step forward.',
      'Tidy himo and a straight hakama are part of your kendo.',
    ],
  },
  nukiWaza: {
    text: 'Kote-nuki-men',
    achieved: ['Showed the kote, {partner} took the bait, men.', 'Nuki-men came out without thinking.'],
    soso: ['Evaded the kote but was too far away for men.'],
    not: ['Lifted too late and gave away the kote.', 'Lifted too early and {partner} switched to do.'],
    advice: [
      'Lift from the left hand, higher than you think.',
      'Evade with the body as well as the arms.',
      'Decide what you are offering before they come.',
    ],
  },
};
