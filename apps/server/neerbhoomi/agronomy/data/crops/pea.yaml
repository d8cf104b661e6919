rank: 26
name: {en: pea, hi: मटर, ta: பட்டாணி}
aliases: [peas, green pea, green peas, field pea, matar, mattar, mutter, pattani, பச்சைப் பட்டாணி, batla, vatana, बटला]
group: pulse
sowing_windows:
  - {season: rabi, start: 10-15, end: 11-15}
next_crops: [maize, rice]
spacing: {row_cm: 30, plant_cm: 10}
stage_days: [20, 30, 35, 15]
stage_source: fao56_abroad
critical_stages:
  - {stage: flowering, day: 40}
  - {stage: pod_filling, day: 60}
frost: {limit_c: 2, stages: [mid, late]}
heat: {limit_c: 32, stages: [mid, late]}
kc: [0.5, 1.15, 1.1]
root_depth_m: 0.8
shallow_root_depth_m: 0.6
depletion_fraction: 0.35
is_picked_green: true
is_legume: true
first_watering_day: 15
