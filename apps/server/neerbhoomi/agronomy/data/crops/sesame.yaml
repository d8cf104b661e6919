rank: 21
name: {en: sesame, hi: तिल, ta: எள்}
aliases: [sesamum, gingelly, til, tilli, तिल्ली, ellu, எள்ளு, எள்ளில், எள்ளுக்கு]
group: oilseed
sowing_windows:
  - {season: kharif, start: 06-25, end: 07-20}
  - {season: zaid, start: 02-01, end: 03-10}
  - {season: adi, start: 06-15, end: 07-31, regions: [tamil_nadu]}
  - {season: karthigai, start: 11-01, end: 12-15, regions: [tamil_nadu]}
  - {season: masi, start: 02-01, end: 03-31, regions: [tamil_nadu]}
next_crops: [chickpea, rice]
spacing: {row_cm: 30, plant_cm: 15}
regional_durations:
  - {min_latitude_deg: 0, duration_days: 90}
stage_days: [20, 30, 40, 20]
stage_source: fao56_abroad
critical_stages:
  - {stage: flowering, day: 35}
  - {stage: pod_filling, day: 55}
frost: {limit_c: 3}
heat: {limit_c: 42, stages: [mid]}
kc: [0.35, 1.1, 0.25]
root_depth_m: 1.25
shallow_root_depth_m: 1.0
depletion_fraction: 0.6
first_watering_day: 18
ripens_dry: true
is_drought_tolerant: true
