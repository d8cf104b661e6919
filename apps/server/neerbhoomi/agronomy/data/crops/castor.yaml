rank: 22
name: {en: castor, hi: अरंडी, ta: ஆமணக்கு}
aliases: [arandi, arand, erand, divela, अरण्डी, एरंड, amanakku, aamanakku, ஆமணக்கில்]
group: oilseed
sowing_windows:
  - {season: kharif, start: 06-15, end: 07-31}
  - {season: kharif, start: 07-15, end: 08-31, regions: [west, north_west]}
next_crops: [pearl_millet, groundnut]
spacing: {row_cm: 120, plant_cm: 90}
stage_days: [25, 40, 65, 50]
stage_source: fao56_abroad
critical_stages:
  - {stage: flowering, day: 50}
  - {stage: pod_filling, day: 85}
frost: {limit_c: 3}
heat: {limit_c: 41, stages: [mid]}
kc: [0.35, 1.15, 0.55]
root_depth_m: 1.5
shallow_root_depth_m: 1.0
depletion_fraction: 0.5
first_watering_day: 21
ripens_dry: true
is_drought_tolerant: true
