wind_and_hold:
  name: Wind-up and hold
  level: beginner
  prescription: 2 × 8
  cues: [Long arm at shoulder height, Hips between your feet]
  equipment: A cone to hold
  how_to: >-
    Stand with soft knees and the cone in your $throw hand. Turn your shoulders to the $throw until
    your hand is behind your back, hold for two seconds, then unwind slowly.
  safety_note: &stretch_note Warm up first, and turn only as far as is comfortable.
wind_and_go:
  name: Wind-up into the first pivot
  level: advanced
  prescription: 3 × 5
  cues: [Finish the wind, Hand at shoulder height, Feet move before the arm]
  equipment: A towel
  how_to: >-
    Wind fully with the towel in your $throw hand. Leave it there while your $block foot and knee
    turn towards the sector, and stop when your $throw foot is about to lift.
  safety_note: *stretch_note
quarter_turn:
  name: Shift and quarter turn
  level: beginner
  prescription: 3 × 6
  cues: ["Shift, then turn", Knees stay bent]
  equipment: None
  how_to: >-
    From your start, slide your hips until your $block armpit is over your $block foot. Pivot a
    quarter turn on the ball of that foot, put your $throw foot down wide and check your balance.
  safety_note: &turn_note Use dry, level ground, and stop if you feel dizzy or your knee hurts.
pivot_360:
  name: Full-circle balance pivots
  level: advanced
  prescription: 3 × 5
  cues: [Stay at one height, Arms wide and level, Freeze the finish]
  equipment: None
  how_to: >-
    Wind up, sit over your $block foot and turn one whole circle on it with your $throw leg held
    wide. Land where you started and stay still for two seconds.
  safety_note: *turn_note
cone_sweep:
  name: Leg sweep round a cone
  level: beginner
  prescription: 3 × 6
  cues: [Knees apart, Inner thigh leads, Foot low]
  equipment: A flat cone
  how_to: >-
    Put the cone half a stride outside the back of the circle. Turn on your $block foot, swing your
    $throw foot round the outside of the cone and step to the middle.
  safety_note: *turn_note
line_step_through:
  name: Step-throughs on a line
  level: beginner
  prescription: 3 × 5
  cues: [Push off your $block foot, Skim the ground, Land heel to toe]
  equipment: A painted line
  how_to: >-
    Face along the line with your $block foot on it. Drive a long, low step onto your $throw foot,
    turn on it and put your $block foot down just beside the line.
  safety_note: *turn_note
south_african:
  name: South African drill
  level: advanced
  prescription: 3 × 4
  cues: ["Sweep, then sprint", Hand high behind your hip]
  equipment: A cone to hold
  how_to: >-
    Face the sector with your $block foot in the back of the circle and your $throw foot outside
    it. Sweep your $throw leg to the middle, land quickly on both feet and finish the throw.
  safety_note: *turn_note
half_turn:
  name: Half turn
  level: beginner
  prescription: 3 × 6
  cues: [$throw foot keeps turning, $block foot down fast]
  equipment: A stick across your shoulders
  how_to: >-
    Face the sector with your bent $throw leg in the middle of the circle. Pivot on it and bring
    your $block foot straight to the front, landing with your chest still facing the back.
  safety_note: *turn_note
turn_and_hold:
  name: Full turn and freeze
  level: advanced
  prescription: 3 × 4
  cues: [Chin over knee over toe, Hand high and back]
  equipment: None
  how_to: >-
    Make your whole turn and freeze as your $block foot lands. Hold for two seconds and check your
    feet, your bent $throw knee and your hand before you reset.
  safety_note: *turn_note
hip_lead:
  name: Hip pivots
  level: beginner
  prescription: 3 × 8
  cues: ["Heel out, hip round", Leave your arm behind]
  equipment: A towel
  how_to: >-
    Sit into the power position with the towel held back in your $throw hand. Turn your $throw
    foot, knee and hip to the front while the towel stays where it is.
  safety_note: *stretch_note
standing_throw:
  name: Standing throw, no reverse
  level: beginner
  prescription: 3 × 5
  cues: ["Legs, hip, then arm", Grow tall over your $block leg]
  equipment: A cone or a rubber quoit
  how_to: >-
    Stand side-on with your feet a little wider than your shoulders. Wind back over a bent $throw
    knee, turn your hip and sling the cone with both feet on the ground.
  safety_note: &throw_note Warm up first, and check that nobody is in range.
block_throw:
  name: Medicine ball side throw
  level: beginner
  prescription: 3 × 6
  cues: [Hip first, Stop your $block side, Chest up]
  equipment: A soft 1–3 kg ball and a wall
  how_to: >-
    Stand with your $block side to the wall and the ball by your $throw hip. Turn and throw with
    long arms, pushing your $block heel down so that the leg straightens as the ball goes.
  safety_note: Warm up first, and stand clear of the rebound.
half_turn_throw:
  name: Half turn and throw
  level: advanced
  prescription: 3 × 4
  cues: ["Land, then pull", Finish against a straight $block leg]
  equipment: A cone or a rubber quoit
  how_to: >-
    Start facing the sector with your $throw foot in the middle. Pivot into the power position and
    throw without a pause or a reverse. Hold your finish until the cone lands.
  safety_note: *throw_note
kneeling_throw:
  name: Kneeling sling
  level: beginner
  prescription: 2 × 6
  cues: [Palm down, Hand at shoulder height, Head still]
  equipment: A cone and a mat
  how_to: >-
    Kneel tall on your $throw knee with your $block foot ahead. Wind back with a long arm and sling
    the cone forwards, keeping your hand as far from your body as you can.
  safety_note: *throw_note
