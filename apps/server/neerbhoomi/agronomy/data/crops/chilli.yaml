rank: 10
name: {en: chilli, hi: मिर्च, ta: மிளகாய்}
aliases: [chili, chilly, chillies, chilies, mirch, mirchi, मिर्ची, मिरची, milagai, milakai, molagai, மிளகாயில், மிளகாய்க்கு]
group: vegetable
sowing_windows:
  - {season: kharif, start: 06-01, end: 07-31}
  - {season: rabi, start: 09-15, end: 11-15}
  - {season: kharif, start: 06-01, end: 07-31, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-01, end: 10-15, regions: [tamil_nadu]}
  - {season: thai, start: 01-01, end: 02-28, regions: [tamil_nadu]}
next_crops: [green_gram, maize, cotton]
spacing: {row_cm: 60, plant_cm: 45}
regional_durations:
  - {min_latitude_deg: 0, duration_days: 180}
stage_days: [40, 55, 63, 32]
stage_source: iit_bombay
stage_starts_pct: {development: 9, flowering: 22, fruit_development: 37}
critical_stages:
  - {stage: establishment, day: 7}
  - {stage: flowering, day: 45}
  - {stage: fruit_development, day: 75}
frost: {limit_c: 3}
heat: {limit_c: 38, stages: [flowering, fruit_development]}
kc: [0.6, 1.05, 0.9]
root_depth_m: 0.75
shallow_root_depth_m: 0.5
depletion_fraction: 0.45
coefficients_borrowed_from: sweet pepper, with the depletion fraction of brinjal
is_transplanted: true
is_picked_green: true
establishment_days: [0, 5]
