rank: 11
name: {en: groundnut, hi: मूंगफली, ta: நிலக்கடலை}
aliases: [ground nut, peanut, peanuts, moongfali, mungfali, moongphali, mungphali, मूँगफली, मुंगफली, nilakadalai, verkadalai, kadalai, வேர்க்கடலை, கடலை, மணிலா, நிலக்கடலையில், கடலையில், singdana, bhuimug, manila, mallatai, மல்லாட்டை]
group: oilseed
sowing_windows:
  - {season: kharif, start: 06-10, end: 07-15}
  - {season: zaid, start: 01-15, end: 02-28}
  - {season: kharif, start: 06-15, end: 07-31, regions: [south, east]}
  - {season: rabi, start: 11-01, end: 12-31, regions: [south, east]}
  - {season: chithirai, start: 04-01, end: 05-15, regions: [tamil_nadu]}
  - {season: adi, start: 06-15, end: 08-15, regions: [tamil_nadu]}
  - {season: margazhi, start: 12-01, end: 01-31, regions: [tamil_nadu]}
next_crops: [wheat, chickpea, groundnut]
southern_next_crops: [sorghum, sesame, rice]
spacing: {row_cm: 30, plant_cm: 10}
stage_days: [23, 32, 42, 23]
stage_source: iit_bombay
stage_starts_pct: {development: 12, flowering: 23, pegging: 35, pod_filling: 54, late: 84}
critical_stages:
  - {stage: flowering, day: 30}
  - {stage: pegging, day: 45}
  - {stage: pod_filling, day: 70}
frost: {limit_c: 3}
heat: {limit_c: 40, stages: [flowering, pegging]}
kc: [0.4, 1.15, 0.6]
root_depth_m: 0.75
shallow_root_depth_m: 0.5
depletion_fraction: 0.5
is_legume: true
first_watering_day: 18
ripens_dry: true
