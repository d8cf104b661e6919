rank: 18
name: {en: pearl millet, hi: बाजरा, ta: கம்பு}
aliases: [bajra, bajara, bajri, bajre, bulrush millet, बाजरे, बाजरी, cumbu, kambu, கம்பில், கம்புக்கு]
group: cereal
sowing_windows:
  - {season: kharif, start: 06-20, end: 07-20}
  - {season: zaid, start: 02-01, end: 03-15}
  - {season: adi, start: 06-15, end: 07-31, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-01, end: 10-31, regions: [tamil_nadu]}
  - {season: masi, start: 02-01, end: 03-15, regions: [tamil_nadu]}
next_crops: [mustard, wheat, chickpea]
southern_next_crops: [groundnut, black_gram]
spacing: {row_cm: 45, plant_cm: 15}
stage_days: [13, 21, 34, 22]
stage_source: iit_bombay
critical_stages:
  - {stage: tillering, day: 25}
  - {stage: flowering, day: 50}
  - {stage: grain_filling, day: 65}
frost: {limit_c: 3}
heat: {limit_c: 42, stages: [mid]}
kc: [0.3, 1.0, 0.3]
root_depth_m: 1.5
shallow_root_depth_m: 1.0
depletion_fraction: 0.55
first_watering_day: 18
ripens_dry: true
is_drought_tolerant: true
can_lodge: true
