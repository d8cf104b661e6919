rank: 15
name: {en: black gram, hi: उड़द, ta: உளுந்து}
aliases: [blackgram, urad, urd, udad, udid, urdbean, urd bean, उडद, उरद, उर्द, ulundu, ulunthu, ulundhu, உளுந்தில், உளுந்துக்கு, urid, mash]
group: pulse
sowing_windows:
  - {season: kharif, start: 06-25, end: 07-25}
  - {season: zaid, start: 03-10, end: 04-10}
  - {season: kharif, start: 06-15, end: 07-15, regions: [south]}
  - {season: rabi, start: 10-01, end: 12-15, regions: [south]}
  - {season: adi, start: 06-15, end: 07-31, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-15, end: 10-31, regions: [tamil_nadu]}
  - {season: thai, start: 01-01, end: 02-15, regions: [tamil_nadu]}
  - {season: chithirai, start: 04-01, end: 04-30, regions: [tamil_nadu]}
next_crops: [wheat, rice]
southern_next_crops: [rice, sorghum]
spacing: {row_cm: 30, plant_cm: 10}
seasonal_durations:
  - {start: 02-15, end: 04-30, duration_pct: 85}
stage_days: [11, 17, 33, 22]
stage_source: iit_bombay
stage_starts_pct: {branching: 22, flowering: 40, pod_filling: 58, late: 85}
critical_stages:
  - {stage: flowering, day: 35}
  - {stage: pod_filling, day: 50}
frost: {limit_c: 3}
heat: {limit_c: 40, stages: [flowering, pod_filling]}
kc: [0.4, 1.05, 0.35]
root_depth_m: 0.8
shallow_root_depth_m: 0.6
depletion_fraction: 0.45
coefficients_borrowed_from: green gram
is_legume: true
first_watering_day: 18
ripens_dry: true
is_drought_tolerant: true
