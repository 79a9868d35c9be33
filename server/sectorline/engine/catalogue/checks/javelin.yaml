- key: javelin.unstable_carry
  metric: carry_range
  label: Hand bounce
  phase: approach
  focus_areas: [approach, arm]
  views: [side, rear, oblique]
  weight: 1
  cause: loose_carry
  unit: percent
  unit_description: of trunk length, up and down
  noise: 8
  plausible_range: [0, 130]
  cue: Quiet hand
  observation: Your hand moved $value of a trunk length up and down as you ran
  pass_remark: a quiet carry
  strength: A steady carry in the run-up
  refinement_title: Keep your carry quiet
  refinement_advice: Loosen your grip and let your elbow soak up each stride.
  too_high:
    elite_limit: 22
    school_limit: 35
    fault_value: 60
    title: Carry the javelin steadily
    remark: so the javelin was bouncing
    explanation: >-
      Your throwing hand pumps up and down in the run-up. The javelin starts each withdrawal from a
      different place, which makes it hard to line up.
    drills: [carry_walks, carry_runs, approach_run_through]

- key: javelin.approach_trunk_lean
  metric: approach_trunk_lean
  label: Run-up posture
  phase: approach
  focus_areas: [approach]
  views: [side, oblique]
  weight: 2
  cause: chest_leads
  unit: degrees
  unit_description: from upright; minus is leaning back
  noise: 4
  plausible_range: [-30, 50]
  cue: Run tall
  observation: You ran in leaning $value $direction
  direction_words: [back, forwards]
  pass_remark: with your hips under you
  strength: A tall run-up
  refinement_title: Keep running tall
  refinement_advice: Lift your knees in front and keep your eyes on the horizon.
  too_high:
    elite_limit: 6
    school_limit: 13
    fault_value: 26
    title: Run taller
    remark: with your chest ahead of your feet
    explanation: >-
      You lean into the run-up like a sprinter. Your legs have to overtake your shoulders before
      you throw, and from there they rarely do.
    drills: [carry_walks, carry_runs, approach_run_through]

- key: javelin.bent_arm
  metric: withdrawn_elbow_angle
  label: Arm drawn back
  phase: crossovers
  focus_areas: [crossovers, arm]
  views: [side, oblique]
  weight: 4
  cause: short_pull
  unit: degrees
  unit_description: at the elbow; 180° is straight
  noise: 10
  plausible_range: [30, 180]
  cue: Long arm
  observation: Your elbow was at $value with the javelin drawn back
  pass_remark: ready for a long pull
  strength: A long arm through the crossovers
  refinement_title: Keep your arm long
  refinement_advice: Turn your palm up and run away from your hand.
  too_low:
    elite_limit: 162
    school_limit: 145
    fault_value: 120
    title: Straighten your throwing arm
    remark: which cut your pull short
    explanation: >-
      Your elbow stays bent before the throw, which leaves the javelin close to your head. A
      straight arm gives you a far longer pull, and lets your body start it.
    drills: [walking_withdrawal, continuous_crossovers, approach_run_through, five_step_throw]

- key: javelin.low_hand
  metric: withdrawn_arm_angle
  label: Drawn arm lift
  phase: crossovers
  focus_areas: [crossovers, arm]
  views: [side, oblique]
  weight: 3
  cause: low_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 6
  plausible_range: [10, 160]
  cue: Hand high
  observation: You held the javelin back with your arm lifted $value
  pass_remark: holding the javelin on line
  strength: Your hand stays high in the crossovers
  refinement_title: Keep your hand high
  refinement_advice: Keep the tip beside your temple and your palm facing the sky.
  too_low:
    elite_limit: 87
    school_limit: 75
    fault_value: 60
    title: Lift your hand to shoulder height
    remark: so your hand had sagged below your shoulder
    explanation: >-
      Your hand sinks behind you before the throw. That tips the point up, so you pull across the
      shaft instead of along it.
    drills: [walking_withdrawal, continuous_crossovers, approach_run_through, five_step_throw]

- key: javelin.low_free_arm
  metric: crossover_free_arm_angle
  label: Free arm
  phase: crossovers
  focus_areas: [crossovers, arm]
  views: [side, oblique]
  weight: 1
  cause: idle_free_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 9
  plausible_range: [0, 170]
  cue: Point the way
  observation: Your $block arm was lifted $value before the plant
  pass_remark: holding your shoulders side-on
  strength: Your $block arm stays up until the plant
  refinement_title: Keep your $block arm up
  refinement_advice: Look at the sector over that arm until your $block foot lands.
  too_low:
    elite_limit: 95
    school_limit: 75
    fault_value: 45
    title: Lift your $block arm before you throw
    remark: too low to keep your shoulders side-on
    explanation: >-
      Your $block arm stays low as you step into the throw. Held out at shoulder height, it keeps your
      chest side-on until the plant and gives you something to pull against.
    drills: [walking_withdrawal, continuous_crossovers, three_step_throw, five_step_throw]

- key: javelin.short_impulse_step
  metric: drive_step_length
  label: Last crossover
  phase: crossovers
  focus_areas: [crossovers, footwork]
  views: [side, oblique]
  max_side_offset_deg: 55
  weight: 3
  cause: weak_crossover
  unit: percent
  unit_description: of leg length, between your ankles
  noise: 8
  plausible_range: [0, 180]
  cue: Drive the knee
  observation: Your $throw foot crossed $value of a leg length ahead of your $block
  pass_remark: an active last crossover
  strength: A long, driving last crossover
  refinement_title: Keep attacking the last crossover
  refinement_advice: Push hard off your $block leg and drive your $throw knee forwards, not up.
  too_low:
    elite_limit: 100
    school_limit: 65
    fault_value: 30
    title: Drive your last crossover further
    remark: too short to carry your speed
    explanation: >-
      Your $throw leg doesn't get far past your $block in the last crossover. A longer, driving step
      puts your legs ahead of your shoulders without slowing you down.
    drills: [impulse_step, continuous_crossovers, three_step_throw, approach_run_through]

- key: javelin.landing_trunk_lean
  metric: landing_trunk_lean
  label: Lean on landing
  phase: crossovers
  focus_areas: [crossovers, block]
  views: [side, oblique]
  weight: 3
  cause: chest_leads
  unit: degrees
  unit_description: from upright; minus is leaning back
  noise: 4
  plausible_range: [-60, 40]
  cue: Legs lead
  observation: You came out of the last crossover leaning $value $direction
  direction_words: [back, forwards]
  pass_remark: with your legs ahead of you
  strength: You land the last crossover with your weight back
  refinement_title: Keep your legs ahead of you
  refinement_advice: Get the lean from quick feet, without tipping your shoulders back.
  too_low:
    elite_limit: -27
    school_limit: -33
    fault_value: -42
    title: Lean back less
    cue: Hips keep moving
    remark: so far that you stalled
    explanation: >-
      You lie so far back that your $throw leg lands as a brake. The speed of your run-up is gone
      before it reaches the block.
    drills: [continuous_crossovers, impulse_step, five_step_throw, approach_run_through]
  too_high:
    elite_limit: -16
    school_limit: -8
    fault_value: 3
    title: Let your legs run ahead of you
    cue: Stay back
    remark: so your shoulders had caught up with your feet
    explanation: >-
      Your chest is over your feet as you land the last crossover. With no lean to unwind, your
      trunk adds little and the pull is short.
    drills: [impulse_step, continuous_crossovers, three_step_throw, five_step_throw]

- key: javelin.bent_block_leg
  metric: pull_knee_angle
  label: Block knee
  phase: block
  focus_areas: [block]
  views: [side, oblique]
  weight: 5
  cause: soft_block
  unit: degrees
  unit_description: 180° is straight
  noise: 7
  plausible_range: [80, 180]
  cue: Heel down, knee firm
  observation: Your $block knee was at $value as you threw
  pass_remark: a brace that held
  strength: A firm, straight block leg
  refinement_title: Keep your block leg braced
  refinement_advice: Land heel first with the thigh already tight, and throw over the top of it.
  too_low:
    elite_limit: 166
    school_limit: 153
    fault_value: 128
    title: Brace your $block leg
    remark: so the block gave way
    explanation: >-
      Your $block knee folds as you throw. A braced leg stops your hips and catapults your chest
      and arm; a bent one lets the run-up leak away.
    drills: [step_and_block, overhead_throw, three_step_throw, five_step_throw]

- key: javelin.short_delivery_stride
  metric: delivery_stride
  label: Throwing stride
  phase: block
  focus_areas: [block, footwork]
  views: [side, oblique]
  max_side_offset_deg: 30
  weight: 3
  cause: soft_block
  unit: percent
  unit_description: of leg length, between your ankles
  noise: 12
  plausible_range: [30, 200]
  cue: Plant long
  observation: Your throwing stride was $value of a leg length
  pass_remark: long enough to stop your hips
  strength: A long, solid plant
  refinement_title: Keep reaching into the plant
  refinement_advice: Have your $block leg reaching ahead before your $throw foot lands.
  too_low:
    elite_limit: 155
    school_limit: 120
    fault_value: 90
    title: Plant further out in front
    remark: too short to stop you
    explanation: >-
      Your $block foot lands too close to your body. You pass over it instead of stopping against
      it, so less of your run-up reaches the javelin.
    drills: [step_and_block, standing_throw, three_step_throw, five_step_throw]

- key: javelin.early_arm
  metric: plant_reach
  label: Reach at the plant
  phase: block
  focus_areas: [block, arm]
  views: [side, oblique]
  max_side_offset_deg: 35
  weight: 4
  cause: short_pull
  unit: percent
  unit_description: of arm length, behind your shoulder
  noise: 12
  plausible_range: [-60, 125]
  cue: Plant, then throw
  observation: Your hand was $value of an arm's length $direction your shoulder at the plant
  direction_words: [ahead of, behind]
  pass_remark: still waiting for the block
  strength: Your arm waits for the block
  refinement_title: Keep your arm waiting
  refinement_advice: Feel your $block heel land and your hip turn before your hand moves.
  too_low:
    elite_limit: 90
    school_limit: 55
    fault_value: 25
    title: Plant first, then throw
    remark: so your arm had already started
    explanation: >-
      Your arm is on its way before your $block foot lands. There is nothing to pull against yet,
      so your shoulder does the work that your legs and trunk should do.
    drills: [band_hip_drive, standing_throw, three_step_throw, five_step_throw]

- key: javelin.low_elbow
  metric: release_elbow_angle
  label: Elbow lift
  phase: release
  focus_areas: [release, arm]
  views: [side, rear, oblique]
  weight: 4
  cause: low_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 11
  plausible_range: [45, 180]
  cue: Elbow high
  observation: Your elbow came through lifted to $value
  pass_remark: well above your shoulder
  strength: A high elbow over your shoulder
  refinement_title: Keep your elbow high
  refinement_advice: Lead with the elbow and let go as high as you can reach.
  too_low:
    elite_limit: 125
    school_limit: 105
    fault_value: 87
    title: Bring your elbow through high
    remark: a low, round-arm throw
    explanation: >-
      Your elbow comes through level with your shoulder or below it. You release lower and pull the
      javelin sideways, which is also hard on the joint.
    drills: [target_throws, overhead_throw, three_step_throw, five_step_throw]

- key: javelin.wide_release
  metric: release_hand_width
  label: Hand path
  phase: release
  focus_areas: [release, arm]
  views: [rear]
  weight: 3
  cause: low_arm
  unit: percent
  unit_description: of arm length, outside your shoulder; minus is inside
  noise: 12
  plausible_range: [-80, 120]
  cue: Over the top
  observation: At the release, your hand was $value of an arm's length $direction your shoulder
  direction_words: [inside, outside]
  pass_remark: close to the line of the throw
  strength: Your hand comes through over your shoulder
  refinement_title: Keep your hand coming over the top
  refinement_advice: Pull straight through the point, along the line of your run-up.
  too_high:
    elite_limit: 20
    school_limit: 40
    fault_value: 70
    title: Bring your hand over the top
    remark: a swing round the side
    explanation: >-
      Your hand swings out wide as you throw. You pull across the shaft instead of along it, so the
      tail slews sideways and the javelin loses speed in the air.
    drills: [target_throws, overhead_throw, three_step_throw, five_step_throw]

- key: javelin.loose_block_arm
  metric: release_free_arm_angle
  label: Block arm
  phase: release
  focus_areas: [release, block]
  views: [rear]
  weight: 2
  cause: idle_free_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 12
  plausible_range: [0, 150]
  cue: Elbow to ribs
  observation: Your $block arm was lifted $value as the javelin left
  pass_remark: tucked in to stop that side
  strength: Your $block arm pulls in tight as you throw
  refinement_title: Keep your $block elbow tucked
  refinement_advice: Pull that elbow to your ribs and stop it there as your chest comes through.
  too_high:
    elite_limit: 35
    school_limit: 55
    fault_value: 85
    title: Pull your $block elbow in
    remark: so it was swinging out wide
    explanation: >-
      Your $block arm swings out to the side as you throw. Your shoulders keep spinning after it,
      when stopping that side would whip your throwing shoulder through.
    drills: [standing_throw, band_hip_drive, three_step_throw]

- key: javelin.forward_fold
  metric: strike_trunk_lean
  label: Trunk at release
  phase: release
  focus_areas: [release, block]
  views: [side, oblique]
  max_side_offset_deg: 45
  weight: 3
  cause: release_posture
  unit: degrees
  unit_description: from upright; minus is leaning back
  noise: 5
  plausible_range: [-45, 75]
  cue: Chest through, tall
  observation: You released leaning $value $direction
  direction_words: [back, forwards]
  pass_remark: tall over your block
  strength: You stay tall over your block
  refinement_title: Finish over your block
  refinement_advice: Drive your chest up and forwards, and watch the point as it leaves.
  too_low:
    elite_limit: 8
    school_limit: -4
    fault_value: -24
    title: Bring your chest through
    cue: Chest through
    remark: so your trunk never joined in
    explanation: >-
      You are still leaning back as the javelin leaves. Your trunk hasn't whipped forwards, so the
      throw is all arm and tends to go too high.
    drills: [overhead_throw, band_hip_drive, three_step_throw]
  too_high:
    elite_limit: 20
    school_limit: 25
    fault_value: 37
    title: Stay tall as you throw
    cue: Throw tall
    remark: folding at the waist
    explanation: >-
      You jack-knife over your front leg before you let go. That drops the release and drags the
      tail of the javelin down.
    drills: [standing_throw, overhead_throw, three_step_throw]

- key: javelin.side_lean
  metric: release_side_lean
  label: Side lean
  phase: release
  focus_areas: [release, block]
  views: [rear]
  weight: 3
  cause: release_posture
  unit: degrees
  unit_description: from upright, towards your $block
  noise: 6
  plausible_range: [-30, 75]
  cue: Head on line
  observation: You leaned $value $direction your throwing arm at release
  direction_words: [towards, away from]
  pass_remark: staying over your block
  strength: Your head stays on line through the release
  refinement_title: Keep your head on line
  refinement_advice: A little lean makes room for your arm; keep your eyes level as it passes.
  too_high:
    elite_limit: 29
    school_limit: 38
    fault_value: 50
    title: Stop falling away to the $block
    remark: collapsing to the side
    explanation: >-
      Your head and $block shoulder dive sideways as you throw. You lose height, and your pull
      leaves the line of the javelin.
    drills: [standing_throw, overhead_throw, three_step_throw]

- key: javelin.lateral_imbalance
  metric: recovery_drift
  label: Sideways balance
  phase: release
  focus_areas: [release, footwork]
  views: [rear]
  weight: 2
  cause: finish_balance
  unit: percent
  unit_description: of leg length, from hips to standing foot
  noise: 7
  plausible_range: [0, 100]
  cue: Follow the point
  observation: Your sideways drift after the throw was $value of a leg length
  pass_remark: so you finished on line
  strength: You follow through on line
  refinement_title: Keep your follow-through on line
  refinement_advice: Chase the javelin with one long step straight down the runway.
  too_high:
    elite_limit: 5
    school_limit: 15
    fault_value: 35
    title: Follow through down the runway
    remark: so you were falling sideways
    explanation: >-
      You fall to the side once the javelin has gone. Part of your run-up was going that way too,
      instead of into the throw.
    drills: [step_and_block, standing_throw, three_step_throw]
