wrist_flip:
  name: Puts from the neck
  level: beginner
  prescription: 2 × 8
  cues: [Ball under your jaw, "Elbow up, thumb down"]
  equipment: A soft 1–2 kg shot
  how_to: >-
    Face forwards and press the ball into the $throw side of your neck. Push it straight out from
    there, and flick your fingers outwards at the end.
  safety_note: &put_note Warm up your wrist and shoulder, and check that nobody is in range.
start_hold:
  name: Start position holds
  level: beginner
  prescription: 3 × 5
  cues: [Sit into your legs, Hand on your neck, Eyes to the back]
  equipment: None
  how_to: >-
    Sink into your start with your hand against your neck and your chest over your thigh. Hold for
    three seconds without a wobble, then stand and repeat.
  safety_note: &leg_note Warm up first, use dry, level ground, and stop if your knee hurts.
a_drill:
  name: A-drill
  level: beginner
  prescription: 3 × 6
  cues: [Hips go first, $block leg long and low, Chest stays down]
  equipment: None
  how_to: >-
    From your crouch, let your hips tip towards the board. Reach your $block leg out and straighten
    your $throw leg onto its heel, so that your legs make a wide letter A.
  safety_note: *leg_note
kick_to_target:
  name: Low kick to a ball
  level: beginner
  prescription: 3 × 6
  cues: [Kick at the board, Head stays level]
  equipment: A light ball
  how_to: >-
    Put the ball where your $block foot should land. Crouch, then glide and knock it away with that
    foot while you keep looking at the ground behind the circle.
  safety_note: *leg_note
repeated_glides:
  name: Glides in a row
  level: advanced
  prescription: 4 × 3
  cues: [Leave from your heel, Snap your $throw foot under you]
  equipment: A painted line
  how_to: >-
    Glide three times along the line without standing up between them. Keep your chest over your
    $throw thigh and your head at one height.
  safety_note: Check that the ground behind you is clear, dry and level.
cross_and_hold:
  name: Cross the circle and freeze
  level: advanced
  prescription: 3 × 5
  cues: [Land on a bent $throw leg, Chest to the back, Heel to toe]
  equipment: None
  how_to: >-
    Cross the circle at your usual speed with your hand on your neck, and freeze as your $block
    foot lands. Hold for two seconds and check your feet, knee and shoulders.
  safety_note: *leg_note
step_back_put:
  name: Step-back put
  level: beginner
  prescription: 3 × 5
  cues: [Stay low, Eyes to the back, Quick $block foot]
  equipment: A soft 2–3 kg shot
  how_to: >-
    Crouch with your back to the sector. Step back with your $throw foot, then your $block, keeping
    your chest over your $throw knee, and put as soon as both feet are down.
  safety_note: *put_note
pivot_360:
  name: Full-circle balance pivots
  level: beginner
  prescription: 3 × 5
  cues: [Weight over your $block foot, $throw leg wide]
  equipment: None
  how_to: >-
    With your hand on your neck, sit over your $block foot and turn one whole circle on it. Keep
    your knees apart and finish still, where you started.
  safety_note: &turn_note Use dry, level ground, and stop if you feel dizzy or your knee hurts.
sweep_and_step:
  name: Sweep and step
  level: beginner
  prescription: 3 × 6
  cues: ["Shift, then turn", Foot wide and low]
  equipment: A flat cone
  how_to: >-
    Put the cone half a stride outside the back of the circle. Turn on your $block foot, swing your
    $throw foot round the cone and step to the middle without jumping.
  safety_note: *turn_note
south_african:
  name: South African drill
  level: advanced
  prescription: 3 × 4
  cues: [Sweep wide, Sprint low, Land turning]
  equipment: None
  how_to: >-
    Face the sector with your $block foot in the back of the circle and your $throw foot outside
    it. Sweep to the middle and land quickly on both feet with your chest facing the back.
  safety_note: *turn_note
half_turn:
  name: Half turn
  level: beginner
  prescription: 3 × 6
  cues: [$throw foot keeps turning, Knees close, $block foot down fast]
  equipment: None
  how_to: >-
    Face the sector with your bent $throw leg in the middle of the circle. Pivot on it and take
    your $block foot to the board by the shortest path.
  safety_note: *turn_note
hip_pop:
  name: Wall hip pops
  level: beginner
  prescription: 3 × 8
  cues: [Hands stay on the wall, "Foot, knee, hip"]
  equipment: A wall
  how_to: >-
    Take your power position facing a wall, with both hands on it. Turn your $throw foot and hip
    sharply away from the wall while your shoulders stay square to it.
  safety_note: Warm up first, and turn only as far as is comfortable.
standing_put:
  name: Standing put, no reverse
  level: beginner
  prescription: 3 × 5
  cues: [Load your $throw leg, Turn and lift, $block leg tall]
  equipment: A soft 2–3 kg shot
  how_to: >-
    Stand heel to toe, a little wider than your shoulders, and sit back over your $throw knee.
    Drive up onto a straight $block leg and put with both feet on the ground.
  safety_note: *put_note
front_put:
  name: Put to a high target
  level: beginner
  prescription: 3 × 5
  cues: [Elbow behind the ball, Chest up, Up and out]
  equipment: A soft 2–3 kg shot
  how_to: >-
    Face the sector and pick a spot a little under halfway between the horizon and straight up.
    Dip your knees, then stand and push the ball from your neck through that spot.
  safety_note: *put_note
chest_pass:
  name: Step-in chest pass
  level: beginner
  prescription: 3 × 6
  cues: [Step and brace, Legs before arms]
  equipment: A soft 2–3 kg medicine ball
  how_to: >-
    Hold the ball at your chest with your elbows out. Step onto your $block leg, straighten it and
    push the ball up and out without stepping through.
  safety_note: *put_note
fixed_feet_put:
  name: Full put, no reverse
  level: advanced
  prescription: 3 × 4
  cues: [Lift against your $block leg, Elbow high, Hold the finish]
  equipment: A soft 2–3 kg shot
  how_to: >-
    Make your whole throw at three-quarter speed and keep both feet down at the front. Stay tall,
    with your arm along the line of the put, until the ball lands.
  safety_note: *put_note
reverse_and_hold:
  name: Reverse and stick
  level: beginner
  prescription: 3 × 5
  cues: [Finish the push first, Switch feet, Land flat and sink]
  equipment: A painted line
  how_to: >-
    Mime a standing put behind the line. Once your arm is straight, switch feet, land on a flat
    $throw foot with the knee bent and balance for two seconds.
  safety_note: *leg_note
