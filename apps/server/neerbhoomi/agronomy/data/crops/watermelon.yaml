rank: 32
name: {en: watermelon, hi: तरबूज़, ta: தர்பூசணி}
aliases: [water melon, tarbooj, tarbuj, tarbooz, तरबूज, मतीरा, tharpoosani, tharbusani, தர்ப்பூசணி]
group: fruit
sowing_windows:
  - {season: zaid, start: 01-15, end: 03-15}
  - {season: zaid, start: 11-15, end: 01-31, regions: [south, tamil_nadu, west]}
next_crops: [rice, maize]
spacing: {row_cm: 250, plant_cm: 60}
regional_durations:
  - {min_latitude_deg: 0, duration_days: 100}
stage_days: [20, 30, 30, 30]
stage_source: fao56_abroad
critical_stages:
  - {stage: vining, day: 25}
  - {stage: flowering, day: 40}
  - {stage: fruit_development, day: 60}
frost: {limit_c: 3}
heat: {limit_c: 42, stages: [mid, late]}
kc: [0.4, 1.0, 0.75]
root_depth_m: 1.15
shallow_root_depth_m: 0.8
depletion_fraction: 0.4
establishment_days: [0]
