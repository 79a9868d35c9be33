- key: shot.upright_start
  shot_style: glide
  metric: crouch_knee_angle
  label: Knee at the start
  phase: start
  focus_areas: [start]
  views: [side, rear, oblique]
  weight: 3
  cause: straight_legs
  unit: degrees
  unit_description: 180° is straight
  noise: 9
  plausible_range: [45, 180]
  cue: Sit down first
  observation: Your $throw knee bent to $value in the crouch
  pass_remark: deep enough to load your legs
  strength: A deep knee bend at the start
  refinement_title: Keep your deep knee bend
  refinement_advice: Sink to the same depth on every throw, and move off without bobbing up.
  too_high:
    elite_limit: 95
    school_limit: 115
    fault_value: 148
    title: Start lower
    remark: too straight to push from
    explanation: >-
      You don't sink far into your $throw leg at the back of the circle. It needs a deep bend to
      drive you across, and a lower start gives the shot a longer climb.
    drills: [start_hold, step_back_put, cross_and_hold]

- key: shot.rotational_upright_start
  shot_style: rotational
  metric: entry_knee_angle
  label: Knee at the start
  phase: start
  focus_areas: [start]
  views: [side, rear, oblique]
  weight: 3
  cause: straight_legs
  unit: degrees
  unit_description: 180° is straight
  noise: 9
  plausible_range: [45, 180]
  cue: Sit, then turn
  observation: You started the spin with your $block knee bent to $value
  pass_remark: low enough to drive across
  strength: A low, athletic start to the spin
  refinement_title: Stay low out of the back
  refinement_advice: Sit as you wind, and keep that height until you face the sector.
  too_high:
    elite_limit: 120
    school_limit: 135
    fault_value: 160
    title: Sit lower before you spin
    remark: too straight to push from
    explanation: >-
      You start the spin standing tall. Your $block leg needs a good bend to drive you to the
      middle, and it is easier to balance on with the shot at your neck.
    drills: [start_hold, pivot_360, south_african]

- key: shot.glide_upright_trunk
  shot_style: glide
  metric: crouch_trunk_lean
  label: Chest at the start
  phase: start
  focus_areas: [start]
  views: [side, oblique]
  weight: 2
  cause: high_chest
  unit: degrees
  unit_description: from upright; 90° is level with the ground
  noise: 6
  plausible_range: [0, 135]
  cue: Chest to thigh
  observation: Your chest was tipped $value from upright in the crouch
  pass_remark: so the shot started low and far back
  strength: You start with the shot low and far back
  refinement_title: Keep your chest down at the start
  refinement_advice: Let the shot hang outside the back of the circle before you move.
  too_low:
    elite_limit: 72
    school_limit: 52
    fault_value: 20
    title: Get your chest down at the start
    remark: so the shot started high
    explanation: >-
      Your chest stays high in the crouch, so the shot starts close above your feet. Folding over
      your $throw thigh gives you a much longer path to push it along.
    drills: [start_hold, a_drill, repeated_glides]

- key: shot.glide_short_kick
  shot_style: glide
  metric: glide_split
  label: Leg split
  phase: drive
  focus_areas: [drive, footwork]
  views: [side, oblique]
  max_side_offset_deg: 55
  weight: 3
  cause: weak_drive
  unit: percent
  unit_description: of leg length, between your ankles
  noise: 8
  plausible_range: [15, 200]
  cue: Long, low kick
  observation: Your feet split $value of a leg length in the glide
  pass_remark: a long kick towards the board
  strength: A long, strong kick across the circle
  refinement_title: Keep your kick long
  refinement_advice: Stay on your $throw heel until your $block leg is straight.
  too_low:
    elite_limit: 145
    school_limit: 115
    fault_value: 70
    title: Kick further towards the board
    remark: too short a kick to pull you across
    explanation: >-
      Your $block leg makes only a short reach for the board. That kick is what pulls your hips
      across the circle, so you reach the front with little speed.
    drills: [a_drill, kick_to_target, repeated_glides, cross_and_hold]

- key: shot.glide_short_drive
  shot_style: glide
  metric: glide_length
  label: Glide length
  phase: drive
  focus_areas: [drive, footwork]
  views: [side, oblique]
  max_side_offset_deg: 35
  weight: 4
  cause: weak_drive
  unit: percent
  unit_description: of leg length, covered by your $throw foot
  noise: 14
  plausible_range: [5, 170]
  cue: Push to the middle
  observation: Your $throw foot travelled $value of a leg length in the glide
  pass_remark: far enough to land under you
  strength: A full glide to the middle of the circle
  refinement_title: Keep gliding to the middle
  refinement_advice: Leave the back from your $throw heel, then snap that foot in under your hips.
  too_low:
    elite_limit: 90
    school_limit: 68
    fault_value: 42
    title: Glide further across the circle
    remark: more of a hop than a glide
    explanation: >-
      Your $throw foot lands well short of the middle of the circle. So short a glide adds little
      speed to a standing put, and leaves you a long way from the board.
    drills: [a_drill, kick_to_target, repeated_glides, cross_and_hold]

- key: shot.glide_early_rise
  shot_style: glide
  metric: glide_trunk_lean
  label: Chest in the glide
  phase: drive
  focus_areas: [drive, power_position]
  views: [side, oblique]
  weight: 4
  cause: high_chest
  unit: degrees
  unit_description: from upright; 90° is level with the ground
  noise: 6
  plausible_range: [0, 110]
  cue: Stay down
  observation: You glided with your chest tipped $value from upright
  pass_remark: still down over your back leg
  strength: Your chest stays down through the glide
  refinement_title: Stay down through the glide
  refinement_advice: Keep your eyes on one spot behind the circle until your feet have landed.
  too_low:
    elite_limit: 52
    school_limit: 36
    fault_value: 12
    title: Stay down as you glide
    remark: too tall too soon
    explanation: >-
      Your chest is already high while you are crossing the circle. The lift that should go into the
      shot is spent before your feet are down to push against.
    drills: [a_drill, step_back_put, repeated_glides, cross_and_hold]

- key: shot.rotational_incomplete_weight_shift
  shot_style: rotational
  metric: entry_weight_shift
  label: Weight shift
  phase: drive
  focus_areas: [drive, footwork]
  views: [rear]
  weight: 4
  cause: entry_balance
  unit: percent
  unit_description: of the way from your $throw foot to your $block
  noise: 7
  plausible_range: [0, 150]
  cue: Shift, then turn
  observation: Your hips moved $value of the way to your $block foot
  pass_remark: far enough to turn in balance
  strength: A balanced turn out of the back
  refinement_title: Keep turning over your $block foot
  refinement_advice: Take your time at the back, and let your hips arrive before your foot lifts.
  too_low:
    elite_limit: 73
    school_limit: 62
    fault_value: 46
    title: Get over your $block foot
    remark: so you fell into the middle
    explanation: >-
      You pick up your $throw foot before your weight is over your $block. In a circle this small
      there is no time to recover, and you reach the board off balance.
    drills: [pivot_360, sweep_and_step, cross_and_hold]

- key: shot.rotational_narrow_sweep
  shot_style: rotational
  metric: sweep_width
  label: Leg sweep
  phase: drive
  focus_areas: [drive, footwork]
  views: [side, rear, oblique]
  max_side_offset_deg: 35
  weight: 4
  cause: narrow_sweep
  unit: percent
  unit_description: of leg length, between your ankles
  noise: 9
  plausible_range: [10, 170]
  cue: Wide $throw leg
  observation: Your $throw foot swept out $value of a leg length
  pass_remark: a wide arc that builds the turn
  strength: A wide sweep of your $throw leg
  refinement_title: Keep your sweep wide
  refinement_advice: Hold your knees apart until you face the sector.
  too_low:
    elite_limit: 72
    school_limit: 52
    fault_value: 29
    title: Sweep your $throw leg wider
    remark: too tight to build much turn
    explanation: >-
      Your $throw leg stays tucked in as you leave the back. The sweep is where a spin gets its
      power, and without it your shoulders have to drag you round.
    drills: [sweep_and_step, pivot_360, south_african]

- key: shot.rotational_short_drive
  shot_style: rotational
  metric: drive_step_length
  label: Step to the middle
  phase: drive
  focus_areas: [drive, footwork]
  views: [side, oblique]
  max_side_offset_deg: 45
  weight: 3
  cause: weak_drive
  unit: percent
  unit_description: of leg length, between your ankles
  noise: 8
  plausible_range: [10, 170]
  cue: Sprint across
  observation: Your step to the middle covered $value of a leg length
  pass_remark: a real drive across the circle
  strength: A strong drive to the middle
  refinement_title: Keep driving to the middle
  refinement_advice: Push off your $block foot the moment you see the sector.
  too_low:
    elite_limit: 78
    school_limit: 60
    fault_value: 32
    title: Drive to the middle
    remark: too short to build much speed
    explanation: >-
      Your $throw foot lands short of the middle. You arrive with spin but no speed towards the
      board, and your $block foot has a long way to reach.
    drills: [sweep_and_step, half_turn, south_african, cross_and_hold]

- key: shot.upright_power_position
  metric: power_knee_angle
  label: Back knee
  phase: power position
  focus_areas: [power_position]
  views: [side, rear, oblique]
  weight: 5
  cause: straight_legs
  unit: degrees
  unit_description: 180° is straight
  noise: 10
  plausible_range: [60, 180]
  cue: Land low
  observation: Your $throw knee bent to $value as you landed
  pass_remark: loaded and ready to lift
  strength: You land low on a loaded $throw leg
  refinement_title: Keep landing low
  refinement_advice: Pull your $throw foot under you with the knee already bent.
  too_high:
    elite_limit: 116
    school_limit: 132
    fault_value: 155
    title: Land on a bent $throw leg
    remark: too tall for your legs to lift
    explanation: >-
      You reach the front standing tall. Most of a put comes from your $throw leg straightening
      under the shot, and it can't do that unless it lands bent.
    drills: [standing_put, step_back_put, cross_and_hold, fixed_feet_put]

- key: shot.early_shoulder_rotation
  metric: shoulder_closure
  label: Shoulder turn
  phase: power position
  focus_areas: [power_position]
  views: [side, rear, oblique]
  weight: 4
  cause: upper_body_leads
  unit: degrees
  unit_description: from the sector; 180° faces the back
  noise: 20
  plausible_range: [0, 290]
  cue: Eyes back
  observation: Your chest was turned $value from the sector when your $block foot landed
  pass_remark: still wound up
  strength: Your shoulders stay closed until you land
  refinement_title: Keep your shoulders back
  refinement_advice: Leave your $block arm pointing at the back of the circle as your feet land.
  too_low:
    elite_limit: 170
    school_limit: 142
    fault_value: 115
    title: Open your shoulders later
    remark: so you had opened early
    explanation: >-
      Your shoulders have turned towards the sector before both feet are down. The twist between
      hips and chest is gone, and only your arm is left to push.
    drills: [hip_pop, step_back_put, cross_and_hold]

- key: shot.early_weight_transfer
  metric: shoulder_position
  label: Shoulder position
  phase: power position
  focus_areas: [power_position]
  views: [side, oblique]
  max_side_offset_deg: 55
  weight: 4
  cause: high_chest
  unit: percent
  unit_description: of leg length, from your back foot; minus is behind it
  noise: 8
  plausible_range: [-70, 120]
  cue: Chest over $throw knee
  observation: Your shoulders were $value of a leg length $direction your back foot
  direction_words: [behind, ahead of]
  pass_remark: so the shot stayed back
  strength: Your weight stays back in the power position
  refinement_title: Keep your weight back
  refinement_advice: If you dropped the shot as you land, it should fall outside your $throw foot.
  too_high:
    elite_limit: -12
    school_limit: 16
    fault_value: 47
    title: Stay over your $throw leg
    remark: so your weight had already gone forwards
    explanation: >-
      Your upper body travels to the front with your feet. That shortens the push, and your $throw
      leg is left behind with nothing over it to lift.
    drills: [step_back_put, standing_put, cross_and_hold]

- key: shot.base_width
  shot_style: glide
  metric: stance_length
  label: Putting stance
  phase: power position
  focus_areas: [power_position, footwork]
  views: [side, oblique]
  max_side_offset_deg: 45
  weight: 3
  cause: foot_placement
  unit: percent
  unit_description: of leg length, between your ankles
  noise: 7
  plausible_range: [25, 190]
  cue: Solid stance
  observation: Your feet landed $value of a leg length apart
  pass_remark: a solid base to put from
  strength: A solid base at the board
  refinement_title: Land in a solid stance
  refinement_advice: Aim for the stance of your best standing put.
  too_low:
    elite_limit: 82
    school_limit: 66
    fault_value: 40
    title: Land with a wider base
    cue: Reach the board
    remark: too narrow to push against
    explanation: >-
      Your feet land close together. You have no room to drive from your back leg to your front, so
      you tip forwards instead of lifting.
    drills: [step_back_put, standing_put, cross_and_hold]
  too_high:
    elite_limit: 122
    school_limit: 136
    fault_value: 160
    title: Pull your $throw foot under you
    cue: Foot under you
    remark: too wide to lift from
    explanation: >-
      Your $throw foot is left at the back of the circle. From so wide a stance it can only push
      you forwards, and your hips can't turn or rise.
    drills: [step_back_put, hip_pop, cross_and_hold]

- key: shot.bent_block_leg
  metric: block_knee_extension
  label: Block knee
  phase: release
  focus_areas: [block, release]
  views: [side, oblique]
  max_side_offset_deg: 35
  weight: 4
  cause: soft_block
  unit: degrees
  unit_description: 180° is straight
  noise: 8
  plausible_range: [90, 180]
  cue: Firm $block side
  observation: Your $block knee was at $value as the shot left
  pass_remark: a tall, firm block
  strength: A firm, tall block leg
  refinement_title: Keep your block leg firm
  refinement_advice: Time your $block leg to lock just as your arm does.
  too_low:
    elite_limit: 173
    school_limit: 160
    fault_value: 140
    title: Firm up your block leg
    remark: so the block gave way
    explanation: >-
      Your $block knee is still bent as the shot leaves. You lose height, and your speed carries
      you over the leg when it should go up into the shot.
    drills: [standing_put, chest_pass, fixed_feet_put]

- key: shot.low_elbow
  metric: put_elbow_angle
  label: Elbow lift
  phase: release
  focus_areas: [release]
  views: [side, rear, oblique]
  weight: 4
  cause: loose_hold
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 10
  plausible_range: [0, 160]
  cue: Elbow up
  observation: Your elbow was lifted $value as the push began
  pass_remark: square behind the shot
  strength: A high elbow behind the shot
  refinement_title: Keep your elbow high
  refinement_advice: Point your thumb down and keep your elbow away from your ribs.
  too_low:
    elite_limit: 75
    school_limit: 57
    fault_value: 37
    title: Lift your elbow behind the shot
    remark: so it had dropped under the shot
    explanation: >-
      Your elbow drops towards your ribs as you start to push. From there you throw the shot more
      than put it, and the force misses its centre.
    drills: [wrist_flip, front_put, fixed_feet_put]

- key: shot.release_direction
  metric: put_arm_elevation
  label: Arm at release
  phase: release
  focus_areas: [release]
  views: [side, oblique]
  max_side_offset_deg: 35
  weight: 3
  cause: release_direction
  unit: degrees
  unit_description: above level, from shoulder to wrist
  noise: 6
  plausible_range: [0, 90]
  cue: Up and out
  observation: Your arm finished $value above level
  pass_remark: driving up and out
  strength: Your arm drives up and out
  refinement_title: Keep pushing up and out
  refinement_advice: Pick a high spot beyond the sector and punch through it.
  too_low:
    elite_limit: 36
    school_limit: 29
    fault_value: 14
    title: Push the shot higher
    cue: Aim higher
    remark: too flat to give the shot much flight
    explanation: >-
      Your arm pushes on a low line. The shot has little time in the air, however hard you hit it.
    drills: [front_put, chest_pass, fixed_feet_put]
  too_high:
    elite_limit: 50
    school_limit: 58
    fault_value: 74
    title: Push further out
    cue: Over the board
    remark: so the effort went up more than out
    explanation: >-
      Your arm pushes steeply upwards. The shot climbs and drops short, and you lose your reach
      over the board.
    drills: [front_put, chest_pass, fixed_feet_put]

- key: shot.side_lean
  metric: release_side_lean
  label: Side lean
  phase: release
  focus_areas: [block, release]
  views: [rear]
  weight: 3
  cause: falling_away
  unit: degrees
  unit_description: from upright, towards your $block
  noise: 5
  plausible_range: [-40, 65]
  cue: Tall $block side
  observation: You leaned $value $direction your putting arm at release
  direction_words: [towards, away from]
  pass_remark: staying behind the shot
  strength: You stay tall behind the shot
  refinement_title: Keep your $block side tall
  refinement_advice: Pull your $block elbow to your ribs and stop that shoulder there.
  too_high:
    elite_limit: 14
    school_limit: 22
    fault_value: 36
    title: Stop pulling away to the $block
    remark: pulling off the put
    explanation: >-
      Your $block shoulder drops away as you push. Your weight moves out from behind the shot, and
      your arm finishes alone.
    drills: [standing_put, front_put, fixed_feet_put]

- key: shot.forward_imbalance
  metric: recovery_overshoot
  label: Balance at the board
  phase: reverse
  focus_areas: [reverse, footwork]
  views: [side, oblique]
  max_side_offset_deg: 55
  weight: 2
  cause: soft_block
  unit: percent
  unit_description: of leg length; minus is behind your landing spot
  noise: 7
  plausible_range: [-90, 200]
  cue: Land and sink
  observation: Your hips finished $value of a leg length $direction your landing spot
  direction_words: [behind, past]
  pass_remark: so you stayed in balance
  strength: Your feet stay under you after the put
  refinement_title: Keep your feet under you at the finish
  refinement_advice: Switch feet once the shot has gone, then sink on a flat $throw foot.
  too_high:
    elite_limit: 0
    school_limit: 15
    fault_value: 32
    title: Catch your balance at the board
    remark: so you were toppling forwards
    explanation: >-
      Your hips carry on forwards after the put. In competition that takes you over the
      board, and the throw isn't measured.
    drills: [reverse_and_hold, standing_put, fixed_feet_put]

- key: shot.lateral_imbalance
  metric: recovery_drift
  label: Sideways balance
  phase: reverse
  focus_areas: [reverse, block]
  views: [rear]
  weight: 2
  cause: falling_away
  unit: percent
  unit_description: of leg length, from hips to standing foot
  noise: 7
  plausible_range: [0, 100]
  cue: Finish on line
  observation: Your hips strayed $value of a leg length outside your feet after the put
  pass_remark: so you finished on line
  strength: You finish on line
  refinement_title: Keep your finish on line
  refinement_advice: Follow the shot with your $throw shoulder, and land where your $block foot was.
  too_high:
    elite_limit: 5
    school_limit: 15
    fault_value: 35
    title: Finish without falling sideways
    remark: so you were falling sideways
    explanation: >-
      You fall to the side once the shot has gone. Some of your drive was going that way too,
      instead of down the middle of the sector.
    drills: [reverse_and_hold, front_put, fixed_feet_put]
