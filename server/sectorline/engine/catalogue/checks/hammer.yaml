- key: hammer.short_wind_radius
  metric: wind_elbow_angle
  label: Arms in the winds
  phase: winds
  focus_areas: [winds]
  views: [side]
  weight: 2
  cause: tight_arms
  unit: degrees
  unit_description: at the elbow; 180° is straight
  noise: 10
  plausible_range: [60, 180]
  cue: Long in front
  observation: Your elbows opened to $value in the winds
  pass_remark: a long, wide swing
  strength: Long, wide winds
  refinement_title: Keep your winds wide
  refinement_advice: Push the ball out until your elbows straighten each time it passes in front.
  too_low:
    elite_limit: 158
    school_limit: 142
    fault_value: 110
    title: Reach long in your winds
    remark: so the ball stayed on a small circle
    explanation: >-
      Your elbows stay bent as the ball passes in front. You enter the first turn on a small circle
      and have to find the length while you are already spinning.
    drills: [two_arm_winds, one_arm_winds, walking_winds]

- key: hammer.wind_sway
  metric: wind_sway
  label: Sway in the winds
  phase: winds
  focus_areas: [winds, posture]
  views: [rear, side, oblique]
  weight: 2
  cause: wind_balance
  unit: percent
  unit_description: of leg length, at the shoulders
  noise: 6
  plausible_range: [0, 150]
  cue: Head stays centred
  observation: Your shoulders swayed $value of a leg length in the last wind
  pass_remark: a steady centre for the ball
  strength: Steady, centred winds
  refinement_title: Keep your winds steady
  refinement_advice: Let your hips answer the ball while your head stays between your feet.
  too_high:
    elite_limit: 35
    school_limit: 50
    fault_value: 75
    title: Stay centred in your winds
    remark: following the ball around
    explanation: >-
      Your upper body follows the ball from side to side as you wind. The centre of its circle
      keeps moving, so you start the first turn off balance.
    drills: [two_arm_winds, one_arm_winds, walking_winds]

- key: hammer.fast_winds
  metric: entry_tempo
  label: Entry tempo
  phase: winds
  focus_areas: [winds, rhythm]
  views: [side, rear, oblique]
  weight: 2
  cause: rushed_start
  unit: percent
  unit_description: of the last wind's time, for the first turn
  noise: 6
  plausible_range: [30, 160]
  cue: Easy winds
  observation: Your first turn took $value of the time of your last wind
  pass_remark: so the speed was still building
  strength: Patient winds that leave room to speed up
  refinement_title: Keep your winds patient
  refinement_advice: Wind only as fast as you can comfortably turn.
  too_high:
    elite_limit: 75
    school_limit: 87
    fault_value: 105
    title: Wind slower, then build
    remark: so the winds were already at full speed
    explanation: >-
      You wind about as fast as you can turn. Your feet have to chase the ball, and it slows in the
      first turn just when it should pick up.
    drills: [wind_and_turn, counted_turns, multiple_turns]

- key: hammer.upright_entry
  metric: hammer_entry_knee_angle
  label: Knees at entry
  phase: entry
  focus_areas: [entry, posture]
  views: [side, rear, oblique]
  weight: 3
  cause: straight_legs
  unit: degrees
  unit_description: 180° is straight
  noise: 9
  plausible_range: [45, 180]
  cue: Sit into it
  observation: You entered the first turn with your knees bent to $value
  pass_remark: sitting against the ball
  strength: A low, stable entry
  refinement_title: Stay low into the first turn
  refinement_advice: Bend your knees as the ball comes down from the last wind.
  too_high:
    elite_limit: 120
    school_limit: 137
    fault_value: 163
    title: Sit into your entry
    remark: too tall to hold the ball's pull
    explanation: >-
      You go into the first turn with little bend in your knees. With your weight that high the ball
      pulls you about, and it gets worse with every turn.
    drills: [wind_and_turn, counter_sit, multiple_turns]

- key: hammer.bent_arms
  metric: turn_elbow_angle
  label: Arms in the turns
  phase: turns
  focus_areas: [turns, posture]
  views: [side, rear, oblique]
  weight: 5
  cause: tight_arms
  unit: degrees
  unit_description: at the elbow; 180° is straight
  noise: 10
  plausible_range: [60, 180]
  cue: Long, loose arms
  observation: Your elbows opened to $value in the turns
  pass_remark: giving the ball a wide circle
  strength: Long arms in the turns
  refinement_title: Keep your arms long
  refinement_advice: Let the ball draw your shoulders forwards, as if your arms were part of the wire.
  too_low:
    elite_limit: 162
    school_limit: 148
    fault_value: 118
    title: Let your arms stay long
    remark: so you were pulling the ball in
    explanation: >-
      Your elbows bend as you turn. Every bit you pull in shrinks the ball's circle, and at the
      same turning speed a smaller circle is a slower ball.
    drills: [walk_around_turns, counter_sit, one_arm_turns, multiple_turns]

- key: hammer.upright_turns
  metric: turn_knee_angle
  label: Knees in the turns
  phase: turns
  focus_areas: [turns, posture]
  views: [side, rear, oblique]
  weight: 4
  cause: straight_legs
  unit: degrees
  unit_description: 180° is straight
  noise: 9
  plausible_range: [45, 180]
  cue: Drop the knee
  observation: Your knees bent to $value in a typical turn
  pass_remark: dropping as the ball rose
  strength: You sit low against the ball in the turns
  refinement_title: Keep sinking under the ball
  refinement_advice: Let your $block knee drop as the ball climbs to its high point.
  too_high:
    elite_limit: 110
    school_limit: 128
    fault_value: 156
    title: Stay lower in your turns
    remark: too tall to counter the ball
    explanation: >-
      You stay tall as the ball goes over its high point. You land late, with little bend left to
      push the ball down and round.
    drills: [stick_turns, counter_sit, multiple_turns]

- key: hammer.no_acceleration
  metric: turn_tempo
  label: Turn rhythm
  phase: turns
  focus_areas: [turns, rhythm]
  views: [side, rear, oblique]
  weight: 5
  cause: rushed_start
  unit: percent
  unit_description: of the first turn's time, for the last
  noise: 6
  plausible_range: [35, 160]
  cue: Slow to fast
  observation: Your last turn took $value of the time of your first
  pass_remark: so the throw kept building
  strength: Each turn is quicker than the last
  refinement_title: Keep building through the turns
  refinement_advice: Push the ball past you a little harder each time your $throw foot lands.
  too_high:
    elite_limit: 78
    school_limit: 92
    fault_value: 104
    title: Make each turn faster
    remark: so the turns added no speed
    explanation: >-
      Your last turn is no quicker than your first. Turns are only worth making if each one adds
      speed, so start easier and save your effort for the end.
    drills: [counted_turns, wind_and_turn, multiple_turns]

- key: hammer.high_right_foot
  metric: free_foot_height
  label: Free foot height
  phase: turns
  focus_areas: [turns, footwork]
  views: [side, rear, oblique]
  weight: 2
  cause: slow_free_leg
  unit: percent
  unit_description: of leg length, above your other ankle
  noise: 5
  plausible_range: [0, 85]
  cue: Skim the ground
  observation: Your $throw foot rose $value of a leg length in the turns
  pass_remark: a short way back to the ground
  strength: Your $throw foot stays low in the turns
  refinement_title: Keep your $throw foot low
  refinement_advice: Step over your $block ankle and no higher.
  too_high:
    elite_limit: 23
    school_limit: 32
    fault_value: 46
    title: Carry your $throw foot lower
    remark: taking the long way round
    explanation: >-
      Your $throw foot kicks up high in each turn. It lands later for it, and you can only speed
      the ball up once it is back on the ground.
    drills: [early_catch, stick_turns, multiple_turns]

- key: hammer.wide_right_leg
  metric: turn_foot_gap
  label: Feet in the turns
  phase: turns
  focus_areas: [turns, footwork]
  views: [side, rear, oblique]
  weight: 2
  cause: slow_free_leg
  unit: percent
  unit_description: of leg length, between your ankles
  noise: 6
  plausible_range: [10, 150]
  cue: Knees together
  observation: Your feet were up to $value of a leg length apart in the turns
  pass_remark: tight enough to spin fast
  strength: Tight, compact turns
  refinement_title: Keep your turns compact
  refinement_advice: Squeeze your $throw knee in behind your $block as the foot lifts.
  too_high:
    elite_limit: 44
    school_limit: 57
    fault_value: 82
    title: Bring your feet closer
    remark: wide enough to slow you down
    explanation: >-
      Your feet drift wide apart as you turn. A wide $throw leg comes round slowly, so your hips
      can't get ahead of the ball.
    drills: [early_catch, stick_turns, multiple_turns]

- key: hammer.no_leg_extension
  metric: delivery_hip_rise
  label: Leg lift
  phase: release
  focus_areas: [release]
  views: [side, rear, oblique]
  weight: 4
  cause: short_finish
  unit: percent
  unit_description: of leg length, from your last landing
  noise: 6
  plausible_range: [0, 65]
  cue: Stand up through it
  observation: Your hips rose $value of a leg length in the delivery
  pass_remark: a strong lift from your legs
  strength: A strong leg drive at the finish
  refinement_title: Keep lifting with your legs
  refinement_advice: Wait for the ball to pass its low point, then stand up as hard as you can.
  too_low:
    elite_limit: 26
    school_limit: 15
    fault_value: 3
    title: Lift with your legs
    remark: so your legs added little
    explanation: >-
      Your hips rise very little as you deliver. Straightening your legs gives the hammer its last
      burst of speed and most of its height.
    drills: [hammer_style_toss, turn_and_finish, turn_and_toss]

- key: hammer.low_finish
  metric: finish_arm_angle
  label: Arms at the finish
  phase: release
  focus_areas: [release]
  views: [side, rear, oblique]
  weight: 3
  cause: short_finish
  unit: degrees
  unit_description: from hanging down; 180° is overhead
  noise: 10
  plausible_range: [50, 180]
  cue: Hands to the sky
  observation: Your arms finished lifted to $value
  pass_remark: following the hammer up
  strength: A tall finish with high hands
  refinement_title: Keep finishing high
  refinement_advice: Let your hands chase the ball until they are above your head.
  too_low:
    elite_limit: 135
    school_limit: 115
    fault_value: 96
    title: Finish with your hands high
    remark: cutting the delivery short
    explanation: >-
      Your hands stop at about shoulder height. That usually means the lift ended early and the
      hammer left on a flat path.
    drills: [hammer_style_toss, turn_and_finish, turn_and_toss]

- key: hammer.unbalanced_finish
  metric: recovery_drift
  label: Finishing balance
  phase: release
  focus_areas: [release, posture, footwork]
  views: [rear, side, oblique]
  weight: 2
  cause: finish_balance
  unit: percent
  unit_description: of leg length, from hips to standing foot
  noise: 7
  plausible_range: [0, 100]
  cue: Stick the finish
  observation: Your hips strayed $value of a leg length outside your feet after the release
  pass_remark: so you looked balanced from this angle
  strength: Your finish looks balanced from this angle
  refinement_title: Keep holding your finish
  refinement_advice: Stay tall over your $block leg until you have seen the hammer climb.
  too_high:
    elite_limit: 8
    school_limit: 20
    fault_value: 40
    title: Hold your finish
    remark: so you were falling out of the throw
    explanation: >-
      You tip off your feet once the hammer has gone. You were leaning on the ball rather than
      blocking against it, and that risks a foul.
    drills: [turn_and_finish, hammer_style_toss, turn_and_toss]
