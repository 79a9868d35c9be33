carry_walks:
  name: Carry marches
  level: beginner
  prescription: 4 × 20 m
  cues: [Hand beside your head, Hips under you]
  equipment: &foam_javelin A foam javelin
  how_to: >-
    March with high knees and the javelin level above your $throw shoulder. Watch the tip from the
    corner of your eye and keep it from bobbing.
  safety_note: &run_note Warm up first, and use a dry, level run with nobody ahead.
carry_runs:
  name: Carry runs
  level: beginner
  prescription: 5 × 25 m
  cues: [Run tall, Quiet hand, Build speed]
  equipment: *foam_javelin
  how_to: >-
    Run from a jog up to three-quarter speed with your hand beside your head. Let your $block arm
    swing freely while the javelin stays level.
  safety_note: *run_note
approach_run_through:
  name: Full run-up, no throw
  level: advanced
  prescription: 2 × 3
  cues: [Run tall, Arm long and high, Quicken the last steps]
  equipment: A foam javelin and two markers
  how_to: >-
    Mark your start and the point where you draw the javelin back. Run the whole approach at
    throwing speed, and carry on through the last crossover with your arm still back.
  safety_note: *run_note
walking_withdrawal:
  name: Walking withdrawals
  level: beginner
  prescription: 3 × 6
  cues: [Palm up, Hand high and long, Tip by your temple]
  equipment: *foam_javelin
  how_to: >-
    Walk forwards and, over two steps, turn your shoulders and slide the javelin back until your
    arm is straight. Keep your hand at shoulder height for four more steps.
  safety_note: Check that nobody is close behind or ahead of you.
continuous_crossovers:
  name: Continuous crossovers
  level: beginner
  prescription: 4 × 20 m
  cues: [Push off your $block leg, $throw knee drives across, Arm still]
  equipment: *foam_javelin
  how_to: >-
    Run side-on with the javelin drawn back, crossing your $throw leg well in front of your $block.
    Look ahead and keep your throwing arm long.
  safety_note: *run_note
impulse_step:
  name: Last crossover and stick
  level: beginner
  prescription: 3 × 5
  cues: [Drive forwards, Feet land ahead of you]
  equipment: None
  how_to: >-
    Stand side-on with your arm back. Bound off your $block leg, land on your $throw foot then your
    $block, and freeze with your shoulders just behind your hips.
  safety_note: *run_note
step_and_block:
  name: One-step block
  level: beginner
  prescription: 3 × 6
  cues: ["Heel first, well in front", Firm knee]
  equipment: A painted line
  how_to: >-
    Balance on your $throw foot on the line. Push forwards and plant your $block heel far ahead,
    just beside the line, so that the straight leg stops your hips.
  safety_note: Start at walking pace, and stop if your knee or back hurts.
band_hip_drive:
  name: Band hip drive
  level: beginner
  prescription: 2 × 8
  cues: ["Plant, hip, chest", Arm stays long]
  equipment: A light band on a fixed post
  how_to: >-
    Hold the band behind you with a straight arm at shoulder height. Plant your $block foot, then
    turn your $throw hip and chest forwards while the band holds your hand back.
  safety_note: Check the band for nicks, and stop if your shoulder hurts.
overhead_throw:
  name: Step-in overhead throw
  level: beginner
  prescription: 3 × 6
  cues: [Brace your $block leg, Chest leads, Elbows high]
  equipment: A soft 1–2 kg medicine ball
  how_to: >-
    Hold the ball above your head in both hands. Take a long step onto a straight $block leg and
    throw over it, as in a football throw-in, finishing tall.
  safety_note: Warm up first, and check that nobody is in range.
target_throws:
  name: Target throws
  level: beginner
  prescription: 2 × 6
  cues: [Elbow above your shoulder, Pull along the shaft]
  equipment: A foam javelin and a marker
  how_to: >-
    Face a marker 10 to 15 m away with the javelin held high. Throw gently at it, leading with your
    elbow and letting go above your head.
  safety_note: &throw_note Keep the field clear. Make at most 30 easy throws a day, and stop if your arm hurts.
standing_throw:
  name: Standing throw
  level: beginner
  prescription: 2 × 5
  cues: [Hip before hand, $block side firm, Finish tall]
  equipment: *foam_javelin
  how_to: >-
    Stand side-on in a long stride, with your weight back and your arm straight. Turn your $throw
    hip into a firm $block leg and let your arm come through last.
  safety_note: *throw_note
three_step_throw:
  name: Three-step throw
  level: advanced
  prescription: 2 × 4
  cues: [Stay back, Plant long, Throw over the leg]
  equipment: *foam_javelin
  how_to: >-
    Start side-on with the javelin drawn back. Step $block, cross $throw, plant $block, with the
    last two close together in time, and throw once the heel is down.
  safety_note: *throw_note
five_step_throw:
  name: Five-step throw
  level: advanced
  prescription: 2 × 4
  cues: [Run the line, Quick last two steps, Arm last and high]
  equipment: *foam_javelin
  how_to: >-
    With the javelin drawn back, run two crossovers along a line and throw at three-quarter effort.
    Add speed only while your block and your arm hold their shape.
  safety_note: *throw_note
