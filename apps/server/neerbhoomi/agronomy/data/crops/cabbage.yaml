rank: 30
name: {en: cabbage, hi: पत्तागोभी, ta: முட்டைக்கோஸ்}
aliases: [patta gobhi, pattagobhi, band gobhi, bandh gobhi, पत्ता गोभी, बंदगोभी, बंद गोभी, muttaikose, muttaikos, முட்டைகோஸ், முட்டைக்கோசு]
group: vegetable
sowing_windows:
  - {season: rabi, start: 08-15, end: 10-31}
next_crops: [tomato, cucumber, maize]
spacing: {row_cm: 45, plant_cm: 45}
stage_days: [20, 30, 20, 10]
stage_source: fao56_abroad
critical_stages:
  - {stage: establishment, day: 7}
  - {stage: head_formation, day: 45}
heat: {limit_c: 35, stages: [mid, late]}
kc: [0.7, 1.05, 0.95]
root_depth_m: 0.65
shallow_root_depth_m: 0.5
depletion_fraction: 0.45
is_transplanted: true
is_picked_green: true
establishment_days: [0, 5]
