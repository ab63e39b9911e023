export const currentThemes = {
  leftFoot: {
    text: 'Snap the left foot up',
    achieved: [
      'The left foot came with me for once, and I could cut again at once.',
      'A narrower stance helped the left foot. Remember this feeling.',
      'Ten minutes of footwork before the bow, and the left foot held all the way.',
    ],
    soso: [
      'Left foot fine in kihon, gone again in jigeiko.',
      'The left foot keeps up on men but still drags on kote.',
      'Good feet for the first three partners only.',
      'When I think about the left foot, I forget everything else.',
    ],
    not: [
      'My left foot lags once I get tired.',
      'Watched the video: the left foot kicks up behind me on every men.',
      'Left heel flat on the floor again, so {partner} was always there first.',
      'I reach too far with the right foot, and the left has no chance.',
      'The left foot turns out before I jump. Same habit as ever.',
      'No second cut all practice because the left foot was still behind.',
      'Calf was tight and I babied the left foot.',
      'Caught myself sneaking the left foot up before men. {partner} saw it too.',
    ],
    advice: [
      'Your hands rise before your feet move. Start from the hips.',
      'The cut is not over until the left foot is home.',
      'Keep the left heel just off the floor, the thickness of a finger.',
      'Do not pull the left foot. Carry the hips forward and it will follow.',
      'Your left foot points outward. Aim the toes at me.',
      'Take a smaller step. A long jump leaves the left foot behind.',
      'Keep the back of the left knee alive, neither locked nor bent.',
      'Fifty steps of okuri-ashi every day. The left foot learns slowly.',
    ],
  },
  seme: {
    text: 'Seme before every men',
    achieved: [
      'Pressed with the right knee and {partner}’s hands came up.',
      'Stepped in, waited one breath, and the men was simply there.',
      'Half as many cuts as usual and twice as many landed.',
      'Showed seme to kote, then took men. It worked on three people.',
      '{partner} said it felt hard to stay in front of me. Best thing I have heard all year.',
      'Seme from the hips instead of the shinai. Much quieter.',
    ],
    soso: [
      'There was seme, but I cut whether they reacted or not.',
      'Seme works on juniors. The seniors do not even blink.',
      'I step in the same way every time, and {partner} has worked it out.',
      'Good pressure, then too close to cut.',
    ],
    not: [
      'Jumped in with no seme and ate kaeshi-do over and over.',
      'Walking forward is not seme. I still do not know what is.',
      'Could not stand the silence and went first every time.',
      '{partner} took debana-kote three times off the same men.',
    ],
    advice: [
      'Not enough seme. Hold one breath before you cut, and draw them out.',
      'Seme is a question. Wait for the answer before you cut.',
      'That men was good because I had already moved. Remember how you made me.',
      'You stop breathing when you step in. I can hear the cut coming.',
      'Be ready to cut before the seme, not after it.',
      'Press low toward the fist, and the men opens.',
      'For 4th dan they look at what happens before the cut.',
    ],
  },
  rightHand: {
    text: 'Relax the right hand',
    achieved: [
      'Loose right hand, and the men made that dry pop.',
      'No ache in the right forearm today, for the first time in weeks.',
      'Held the tsuka with the last two fingers and the tip felt alive.',
    ],
    soso: [
      'Right hand stays soft until someone knocks my shinai.',
      'Relaxed in kamae, tight again at the top of the swing.',
      'The grip was better on men than on kote.',
    ],
    not: [
      'Chopped with the right hand and hit {partner} too hard. Apologized.',
      'Blister on the right hand, which says it all.',
      'Every men drifted to the left. The right arm is steering.',
    ],
    advice: [
      'The right hand only rests on the tsuka, as if holding an egg.',
      'Squeeze at the moment of the cut, then let go at once.',
      'Your right shoulder is higher than your left. Drop it.',
      'Do suburi with the left hand alone, then add the right.',
    ],
  },
  center: {
    text: 'Win the center, then strike',
    achieved: [
      'Held the center and {partner}’s men slid off by itself.',
      'Rode over their shinai from omote and went straight in.',
    ],
    soso: ['I win the center and then give it back as I lift.', 'Fine from omote. From ura I have nothing.'],
    not: [
      'Pushed sideways for the center and left my kote wide open.',
      'Ran onto {partner}’s kensen twice. Bruise to prove it.',
    ],
    advice: [
      'Take the center with your body. The shinai only shows where it is.',
      'The width of one shinai is enough. Any more opens your kote.',
      'If my kensen is still at your throat, it is not time yet.',
    ],
  },
  kiai: {
    text: 'Longer kiai',
    achieved: [
      'Kept the kiai going until I had turned around. No voice left.',
      'A big first kiai, and my shoulders dropped by themselves.',
    ],
    soso: [
      'Loud enough, but the kiai still stops when I miss.',
      'Kiai lasted through kihon and faded in jigeiko.',
    ],
    not: ['The children were louder than me.', 'Shouting from the throat again.'],
    advice: [
      'Your kiai drops at the end. Let it rise.',
      'Keep the voice going and the judges keep watching.',
      'After the kiai, keep the breath in the belly. Do not let it leak.',
    ],
  },
  debanaMen: {
    text: 'Catch the start with debana-men',
    achieved: [
      'Went as {partner} leaned in. I did not decide to, it just happened.',
      'One real debana-men. That will do for the week.',
    ],
    soso: [
      'Saw the start but arrived together. Ai-men over and over.',
      'Debana timing was right, the cut too light.',
    ],
    not: [
      'Waited for debana and just got hit standing still.',
      'By the time I see the hands move it is too late.',
    ],
    advice: [
      'Debana is not waiting. Invite them, and be already going.',
      'Watch the whole person, not the shinai.',
      'They are coming to you, so half a step is enough.',
    ],
  },
};
