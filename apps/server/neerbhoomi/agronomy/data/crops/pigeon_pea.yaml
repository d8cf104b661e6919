rank: 24
name: {en: pigeon pea, hi: अरहर, ta: துவரை}
aliases: [pigeonpea, red gram, redgram, arhar, tur, toor, tuar, tuvar, तुअर, तूर, तुवर, thuvarai, tuvarai, துவரையில், rahar, rahad, arahar, tuwar, रहर]
group: pulse
sowing_windows:
  - {season: kharif, start: 06-10, end: 07-15}
  - {season: kharif, start: 05-15, end: 06-15, regions: [north_west]}
  - {season: adi, start: 06-15, end: 08-15, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-01, end: 10-15, regions: [tamil_nadu]}
next_crops: [wheat, green_gram, sorghum]
southern_next_crops: [sorghum, groundnut]
spacing: {row_cm: 90, plant_cm: 25}
stage_days: [28, 46, 50, 41]
stage_source: iit_bombay
critical_stages:
  - {stage: branching, day: 35}
  - {stage: flowering, day: 90}
  - {stage: pod_filling, day: 120}
frost: {limit_c: 3}
heat: {limit_c: 40, stages: [mid]}
kc: [0.4, 1.15, 0.35]
root_depth_m: 0.75
shallow_root_depth_m: 0.6
depletion_fraction: 0.45
coefficients_borrowed_from: dry beans
is_legume: true
first_watering_day: 21
ripens_dry: true
is_drought_tolerant: true
