- key: discus.short_backswing
  metric: backswing_turn
  label: Wind-up turn
  phase: wind-up
  focus_areas: [entry]
  views: [side, rear, oblique]
  weight: 2
  cause: short_wind
  unit: degrees
  unit_description: round from straight ahead; 90° is out to the side
  noise: 20
  plausible_range: [20, 270]
  cue: Finish the wind
  observation: You wound the discus $value round from the front
  pass_remark: well behind your body
  strength: A long, full wind-up
  refinement_title: Finish every wind-up
  refinement_advice: Let your shoulders carry the discus all the way back before your feet start.
  too_low:
    elite_limit: 175
    school_limit: 120
    fault_value: 70
    title: Wind back further
    remark: so it never got behind you
    explanation: >-
      You start turning before the discus is behind you. With no stretch across your chest, your
      arm travels with your body and has nothing to add at the front.
    drills: [wind_and_hold, standing_throw, wind_and_go]

- key: discus.low_backswing
  metric: backswing_arm_angle
  label: Wind-up arm
  phase: wind-up
  focus_areas: [entry]
  views: [side, rear, oblique]
  weight: 1
  cause: low_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 8
  plausible_range: [0, 150]
  cue: Wind it high
  observation: Your arm was lifted $value at the back of the wind-up
  pass_remark: high enough to set a wide path
  strength: A wide, level arm in the wind-up
  refinement_title: Keep your wind-up high
  refinement_advice: Swing the discus back as if along a shelf at shoulder height.
  too_low:
    elite_limit: 75
    school_limit: 58
    fault_value: 30
    title: Wind with a higher arm
    remark: which left the discus hanging low
    explanation: >-
      The discus hangs low at the end of your wind-up, so it starts on a small circle close to your
      body. Take it back nearer shoulder height and it will stay wide as you turn.
    drills: [wind_and_hold, kneeling_throw, wind_and_go]

- key: discus.incomplete_weight_shift
  metric: entry_weight_shift
  label: Weight shift
  phase: entry
  focus_areas: [entry, footwork]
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
  strength: You turn in balance over your $block foot
  refinement_title: Keep turning over your $block foot
  refinement_advice: Feel your $block armpit arrive over that foot before the other one lifts.
  too_low:
    elite_limit: 73
    school_limit: 62
    fault_value: 46
    title: Get over your $block foot
    remark: so you fell into the middle
    explanation: >-
      Your $throw foot lifts while your hips are still between your feet. You have to fall into the
      circle to catch yourself, and the rest of the throw is a recovery.
    drills: [quarter_turn, cone_sweep, pivot_360, wind_and_go]

- key: discus.narrow_sweep
  metric: sweep_width
  label: Leg sweep
  phase: entry
  focus_areas: [entry, footwork]
  views: [side, rear, oblique]
  max_side_offset_deg: 35
  weight: 3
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
  refinement_advice: Lead with the inside of your thigh and draw a big, low circle with that leg.
  too_low:
    elite_limit: 76
    school_limit: 54
    fault_value: 29
    title: Sweep your $throw leg wider
    remark: too tight to build much turn
    explanation: >-
      Your $throw leg cuts in close to your $block on its way to the middle. A wide leg stores
      rotation, and pulling it in afterwards is what gets your hips ahead of the discus.
    drills: [cone_sweep, quarter_turn, south_african, pivot_360]

- key: discus.upright_entry
  metric: entry_knee_angle
  label: Knee at entry
  phase: entry
  focus_areas: [entry]
  views: [side, rear, oblique]
  weight: 3
  cause: straight_legs
  unit: degrees
  unit_description: 180° is straight
  noise: 9
  plausible_range: [45, 180]
  cue: Sit, then turn
  observation: You turned out of the back with your $block knee bent to $value
  pass_remark: low enough to push across the circle
  strength: A low, athletic entry
  refinement_title: Stay low through the entry
  refinement_advice: Keep the same bend in your $block knee until you face the sector.
  too_high:
    elite_limit: 115
    school_limit: 130
    fault_value: 157
    title: Sit lower into the turn
    remark: too straight to drive
    explanation: >-
      You stay tall as you turn out of the back. Your $block leg needs a good bend to push from, or
      you spin round when you should be sprinting to the middle.
    drills: [quarter_turn, cone_sweep, pivot_360, south_african]

- key: discus.low_free_arm
  metric: entry_free_arm_angle
  label: Free arm at entry
  phase: entry
  focus_areas: [entry]
  views: [side, rear, oblique]
  weight: 2
  cause: idle_free_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 9
  plausible_range: [0, 150]
  cue: Long $block arm
  observation: You turned out of the back with your $block arm lifted $value
  pass_remark: wide enough to balance the discus
  strength: A long $block arm balances your turn
  refinement_title: Keep your $block arm wide
  refinement_advice: Carry it round over your $block knee, as if it were resting on a shelf.
  too_low:
    elite_limit: 78
    school_limit: 58
    fault_value: 28
    title: Lift your $block arm in the turn
    remark: too low to balance the discus
    explanation: >-
      Your $block arm hangs as you turn out of the back. Held out long, it balances the discus and
      keeps your shoulders level and slow, so that your legs can get ahead of them.
    drills: [quarter_turn, wind_and_hold, pivot_360, wind_and_go]

- key: discus.short_drive
  metric: drive_step_length
  label: Step to the middle
  phase: flight
  focus_areas: [entry, footwork]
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
  refinement_advice: Push off your $block foot as you face the sector, as a sprinter would.
  too_low:
    elite_limit: 110
    school_limit: 82
    fault_value: 45
    title: Drive to the middle
    remark: too short to build much speed
    explanation: >-
      You step to the middle when you could sprint there. A harder push from your $block leg brings
      more speed to the front, and gets your legs ahead of the discus.
    drills: [line_step_through, cone_sweep, south_african, turn_and_hold]

- key: discus.dropped_arm
  metric: carry_arm_angle
  label: Arm in the turn
  phase: flight
  focus_areas: [entry, power_position]
  views: [side, rear, oblique]
  weight: 3
  cause: low_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 8
  plausible_range: [0, 150]
  cue: Carry it high
  observation: You crossed the circle with your arm lifted $value
  pass_remark: keeping the discus on a wide orbit
  strength: You carry the discus high across the circle
  refinement_title: Keep the discus up as you cross
  refinement_advice: Let the turn lift your arm, and feel the discus rise as your $throw foot lands.
  too_low:
    elite_limit: 84
    school_limit: 67
    fault_value: 38
    title: Carry the discus higher
    remark: so the discus sagged towards your hip
    explanation: >-
      Your throwing arm drops as you cross the circle. That shrinks the circle the discus travels
      on, and leaves you to scoop it upwards at the front.
    drills: [wind_and_hold, kneeling_throw, turn_and_hold, south_african]

- key: discus.early_arm
  metric: remaining_arm_sweep
  label: Discus delay
  phase: power position
  focus_areas: [power_position, release]
  views: [side, rear, oblique]
  weight: 5
  cause: upper_body_leads
  unit: degrees
  unit_description: of arm swing remaining as your $block foot comes through
  noise: 23
  plausible_range: [90, 400]
  cue: Leave it behind
  observation: The discus had $value still to travel as your $block foot came through
  pass_remark: which gave you a long pull
  strength: Your hips lead and the discus waits
  refinement_title: Keep your pull long
  refinement_advice: Look at the back of the circle for a moment longer as your feet land.
  too_low:
    elite_limit: 280
    school_limit: 250
    fault_value: 200
    title: Keep the discus back longer
    remark: so it was running ahead of your feet
    explanation: >-
      The discus should still point at the sector as your $block foot comes through, and yours has
      swung past. It gains most of its speed with both feet down, so much of your pull is gone before
      it starts.
    drills: [hip_lead, half_turn, standing_throw, turn_and_hold, half_turn_throw]

- key: discus.upright_power_position
  metric: power_knee_angle
  label: Back knee
  phase: power position
  focus_areas: [power_position]
  views: [side, rear, oblique]
  weight: 4
  cause: straight_legs
  unit: degrees
  unit_description: 180° is straight
  noise: 10
  plausible_range: [60, 180]
  cue: Land low
  observation: Your $throw knee bent to $value as you landed
  pass_remark: loaded and ready to lift
  strength: You land low, with your legs loaded
  refinement_title: Keep landing low
  refinement_advice: Arrive in the middle with your $throw knee already bent, and turn before you rise.
  too_high:
    elite_limit: 120
    school_limit: 135
    fault_value: 160
    title: Land lower in the middle
    remark: too tall for your legs to lift
    explanation: >-
      You land in the middle with little bend in your $throw knee. Your legs are your strongest
      muscles, and from this height they have little to give, so your arm throws alone.
    drills: [half_turn, standing_throw, turn_and_hold, half_turn_throw]

- key: discus.early_weight_transfer
  metric: shoulder_position
  label: Shoulder position
  phase: power position
  focus_areas: [power_position]
  views: [side, oblique]
  max_side_offset_deg: 55
  weight: 4
  cause: upper_body_leads
  unit: percent
  unit_description: of leg length, from your back foot; minus is behind it
  noise: 8
  plausible_range: [-70, 120]
  cue: Chest over $throw knee
  observation: Your shoulders were $value of a leg length $direction your back foot
  direction_words: [behind, ahead of]
  pass_remark: so your weight stayed back
  strength: Your weight stays back in the power position
  refinement_title: Keep your weight back
  refinement_advice: Land with your chin, $throw knee and $throw toe in one line.
  too_high:
    elite_limit: -5
    school_limit: 24
    fault_value: 47
    title: Stay over your $throw leg
    remark: so your weight had already gone forwards
    explanation: >-
      Your chest has drifted towards the front by the time your $block foot lands. Your $throw leg
      can't drive weight that isn't over it, and the throw comes out short and flat.
    drills: [half_turn, hip_lead, turn_and_hold, half_turn_throw]

- key: discus.base_width
  metric: stance_length
  label: Throwing stance
  phase: power position
  focus_areas: [power_position, footwork, block]
  views: [side, oblique]
  max_side_offset_deg: 45
  weight: 3
  cause: foot_placement
  unit: percent
  unit_description: of leg length, between your ankles
  noise: 7
  plausible_range: [25, 180]
  cue: Solid stance
  observation: Your feet landed $value of a leg length apart
  pass_remark: a solid base to throw from
  strength: A solid base at the front of the circle
  refinement_title: Land in a solid stance
  refinement_advice: Aim for the stance of your best standing throw, a little wider than your shoulders.
  too_low:
    elite_limit: 76
    school_limit: 60
    fault_value: 34
    title: Land with a wider base
    cue: Reach the front
    remark: too narrow to push against
    explanation: >-
      Your $block foot lands close to your $throw. With so little room between them you can't move
      your weight from back to front, and you topple through the throw.
    drills: [half_turn, line_step_through, turn_and_hold, half_turn_throw]
  too_high:
    elite_limit: 110
    school_limit: 125
    fault_value: 150
    title: Narrow your base
    cue: Feet under you
    remark: too wide for your hips to turn
    explanation: >-
      Your feet land so far apart that your hips are stuck between them. You can't get up onto your
      $block leg, so the throw ends behind it.
    drills: [line_step_through, half_turn, turn_and_hold, south_african]

- key: discus.low_block_arm
  metric: block_arm_angle
  label: Block arm
  phase: release
  focus_areas: [block, release]
  views: [side, rear, oblique]
  weight: 2
  cause: idle_free_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 10
  plausible_range: [0, 160]
  cue: Reach, then block
  observation: Your $block arm was lifted $value as you turned to the sector
  pass_remark: high enough to stretch your chest
  strength: Your $block arm opens long and high
  refinement_title: Keep reaching with your $block arm
  refinement_advice: Sweep it out at shoulder height, and only then pull the elbow to your ribs.
  too_low:
    elite_limit: 88
    school_limit: 70
    fault_value: 40
    title: Open with a higher $block arm
    remark: too low to stretch your chest
    explanation: >-
      Your $block arm stays low as you turn to the front. Reaching out at shoulder height stretches
      your chest, and pulling that arm in stops your $block side, so the discus whips past.
    drills: [standing_throw, kneeling_throw, half_turn_throw]

- key: discus.bent_block_leg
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
  observation: Your $block knee was at $value as the discus left
  pass_remark: a firm post to throw against
  strength: A firm, tall block leg
  refinement_title: Keep your block leg firm
  refinement_advice: Push the ground away with your $block foot as your hip comes round.
  too_low:
    elite_limit: 172
    school_limit: 158
    fault_value: 138
    title: Firm up your block leg
    remark: so the block gave way
    explanation: >-
      Your $block knee is still bent as the discus leaves. The speed you built across the circle
      sinks into that leg, when a straight one would whip it into the throw.
    drills: [standing_throw, block_throw, half_turn_throw]

- key: discus.release_trunk_lean
  metric: release_trunk_lean
  label: Trunk at release
  phase: release
  focus_areas: [block, release]
  views: [side, oblique]
  max_side_offset_deg: 45
  weight: 3
  cause: release_posture
  unit: degrees
  unit_description: from upright; minus is leaning back
  noise: 5
  plausible_range: [-55, 60]
  cue: Finish tall
  observation: You leaned $value $direction at release
  direction_words: [back, forwards]
  pass_remark: tall and in balance
  strength: A tall, balanced finish
  refinement_title: Stay tall through the release
  refinement_advice: Lift your chest to the sky and keep your eyes up until the discus has gone.
  too_low:
    elite_limit: -15
    school_limit: -20
    fault_value: -30
    title: Get up over your front leg
    cue: Chase it out
    remark: falling away from the throw
    explanation: >-
      You are falling backwards as the discus leaves. Your weight never reaches your $block leg, so
      the throw goes up without going out.
    drills: [block_throw, standing_throw, half_turn_throw]
  too_high:
    elite_limit: 1
    school_limit: 10
    fault_value: 26
    title: Lift your chest at release
    cue: Chest up
    remark: folding over your front leg
    explanation: >-
      You bend at the waist as you throw. That lowers the release, flattens the flight and carries
      you towards the front of the circle.
    drills: [block_throw, kneeling_throw, half_turn_throw]

- key: discus.side_lean
  metric: release_side_lean
  label: Side lean
  phase: release
  focus_areas: [block, release]
  views: [rear]
  weight: 3
  cause: release_posture
  unit: degrees
  unit_description: from upright, towards your $block
  noise: 5
  plausible_range: [-40, 60]
  cue: Head stays still
  observation: You leaned $value $direction your throwing arm at release
  direction_words: [towards, away from]
  pass_remark: turning round a steady axis
  strength: You stay upright as the discus leaves
  refinement_title: Keep your head still at release
  refinement_advice: Stop your $block shoulder and let the $throw one swing round it.
  too_high:
    elite_limit: 10
    school_limit: 18
    fault_value: 30
    title: Stop pulling away to the $block
    remark: pulling off the throw
    explanation: >-
      Your head and $block shoulder dive away as you throw. That drags the discus inwards just when
      it should be at its widest and fastest.
    drills: [block_throw, kneeling_throw, half_turn_throw]

- key: discus.arm_off_plane
  metric: release_arm_angle
  label: Arm at release
  phase: release
  focus_areas: [release]
  views: [rear]
  weight: 4
  cause: low_arm
  unit: degrees
  unit_description: from hanging down; 90° is shoulder height
  noise: 12
  plausible_range: [20, 170]
  cue: Sling it wide
  observation: Your arm was lifted $value as the discus left
  pass_remark: close to shoulder height
  strength: A long arm at shoulder height through release
  refinement_title: Release at shoulder height
  refinement_advice: Reach for the side of the cage as the discus passes your shoulder.
  too_low:
    elite_limit: 87
    school_limit: 75
    fault_value: 55
    title: Bring your arm up to shoulder height
    cue: Sling, don't bowl
    remark: more of a bowl than a sling
    explanation: >-
      Your arm swings through below your shoulder. The discus is closer to your body there, so the
      same turn gives it less speed.
    drills: [kneeling_throw, standing_throw, half_turn_throw]
  too_high:
    elite_limit: 102
    school_limit: 110
    fault_value: 130
    title: Throw round, not over
    cue: Reach out wide
    remark: well above your shoulder
    explanation: >-
      Your arm climbs above your shoulder before you let go. That shortens its reach and tips the
      discus, so it wobbles or stalls.
    drills: [kneeling_throw, standing_throw, half_turn_throw]
