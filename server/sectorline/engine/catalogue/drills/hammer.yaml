two_arm_winds:
  name: Continuous winds
  level: beginner
  prescription: 3 × 8
  cues: [Long in front, Head steady, Even tempo]
  equipment: &practice_hammer A soft 1–2 kg ball on a strap
  how_to: >-
    Stand with soft knees and wind without stopping. Straighten both arms each time the ball passes
    in front, and turn your shoulders to the $throw to meet it.
  safety_note: &swing_note Check the strap, swing inside a cage and do not let go.
one_arm_winds:
  name: One-arm winds
  level: beginner
  prescription: 2 × 6 each arm
  cues: [Loose shoulder, "Wide, flat circle"]
  equipment: *practice_hammer
  how_to: >-
    Wind slowly with one hand and let the ball draw your arm out straight in front. Keep your chest
    over your feet, then change hands.
  safety_note: *swing_note
walking_winds:
  name: Walking winds
  level: advanced
  prescription: 3 × 6
  cues: [Small steps, Hips opposite the ball]
  equipment: *practice_hammer
  how_to: >-
    Keep winding while you take small steps forwards and back. The circle should stay just as wide
    and just as slow as when you stand still.
  safety_note: *swing_note
wind_and_turn:
  name: One wind, one turn
  level: beginner
  prescription: 3 × 4
  cues: [Easy wind, Sit as the ball comes down, Let it pass you]
  equipment: *practice_hammer
  how_to: >-
    Wind once, bend your knees as the ball drops in front and follow it into a single turn. Go
    straight back into a wind and repeat.
  safety_note: *swing_note
counter_sit:
  name: Counter sits
  level: beginner
  prescription: 3 × 5
  cues: [Sit back, Chest tall, Arms long]
  equipment: A strap round a fixed post
  how_to: >-
    Hold the strap with straight arms and sit back as if onto a high stool, until it takes your
    weight. Hold for five seconds with your back upright.
  safety_note: Check that the post and the strap will take your weight.
walk_around_turns:
  name: Walk-around turns
  level: beginner
  prescription: 3 × 4
  cues: [Ball in front of your chest, Shoulders loose]
  equipment: *practice_hammer
  how_to: >-
    Shuffle round to your $block on the spot until the ball lifts. Let it pull your arms straight,
    so that they make a triangle with your chest.
  safety_note: *swing_note
stick_turns:
  name: Heel-toe turns with a stick
  level: beginner
  prescription: 4 × 4
  cues: ["$block heel, $throw toe", Knees bent and close, Back tall]
  equipment: A broomstick
  how_to: >-
    Hold the stick out with straight arms. Turn on your $block heel, roll along the outside of that
    foot to its toe, and step your $throw foot down beside it.
  safety_note: &turn_note Leave room all round you, and stop if you feel dizzy.
one_arm_turns:
  name: One-arm turns
  level: advanced
  prescription: 3 × 3
  cues: [Let the ball stretch your arm, Eyes on the ball]
  equipment: *practice_hammer
  how_to: >-
    Hold the strap in your $block hand only and make three easy turns. Sit against the pull, so
    that your arm can stay loose and straight.
  safety_note: *swing_note
early_catch:
  name: Single turn to the catch
  level: beginner
  prescription: 3 × 6
  cues: [Knees close, Step over your ankle, Beat the ball down]
  equipment: A broomstick
  how_to: >-
    Make one turn with your $throw foot brushing past your $block ankle. Land it while the stick
    still points to your $throw side, and freeze there.
  safety_note: *turn_note
counted_turns:
  name: Slow-to-fast turns
  level: beginner
  prescription: 4 × 3
  cues: [Count aloud, Start easy, Last turn quickest]
  equipment: A broomstick
  how_to: >-
    Make three turns and call out each landing of your $throw foot. Start slowly enough for every
    call to come sooner than the one before.
  safety_note: *turn_note
multiple_turns:
  name: Six-turn sets
  level: advanced
  prescription: 3 × 6 turns
  cues: [Push the ball on its way down, Stay low, Tight feet]
  equipment: *practice_hammer
  how_to: >-
    Wind gently, then make six turns with bent knees, each a little quicker than the last. Slow
    down over two more turns to finish.
  safety_note: *swing_note
hammer_style_toss:
  name: Medicine ball hammer toss
  level: beginner
  prescription: 3 × 6
  cues: [Long arms, Legs lift, Hands finish high]
  equipment: A soft 2–3 kg medicine ball
  how_to: >-
    Squat with your back to the field and the ball outside your $throw knee. Stand up, turn and
    sling it high over your $block shoulder, then hold your finish.
  safety_note: &toss_note Warm up first, and check that nobody is behind you.
turn_and_finish:
  name: One turn and finish
  level: beginner
  prescription: 3 × 5
  cues: [Land low, Stand up through the ball, Freeze]
  equipment: A broomstick
  how_to: >-
    Make one turn and land with bent knees. Straighten your legs as the stick sweeps up to your
    $block, and hold it overhead for two seconds without a step.
  safety_note: *turn_note
turn_and_toss:
  name: Two turns and toss
  level: advanced
  prescription: 3 × 4
  cues: [Stay low until the last landing, Lift to the sky]
  equipment: A soft 2–3 kg medicine ball
  how_to: >-
    Hold the ball at arm's length and make two turns. Drive your legs straight, toss it over your
    $block shoulder and stay still until it lands.
  safety_note: *toss_note
