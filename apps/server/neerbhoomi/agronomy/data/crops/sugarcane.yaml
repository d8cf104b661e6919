rank: 9
name: {en: sugarcane, hi: गन्ना, ta: கரும்பு}
aliases: [sugar cane, cane, s/c, ganna, ganne, ikh, गन्ने, ईख, karumbu, karumpu, கரும்பில், கரும்புக்கு, ookh, kamad, ऊख, कमाद]
group: commercial
sowing_windows:
  - {season: spring, start: 02-15, end: 03-31}
  - {season: autumn, start: 09-20, end: 10-31}
  - {season: spring, start: 01-01, end: 02-28, regions: [west, south]}
  - {season: adsali, start: 07-15, end: 08-15, regions: [west, south]}
  - {season: autumn, start: 10-15, end: 11-15, regions: [west, south]}
  - {season: margazhi, start: 12-01, end: 01-31, regions: [tamil_nadu]}
  - {season: masi, start: 02-01, end: 03-31, regions: [tamil_nadu]}
  - {season: chithirai, start: 04-01, end: 05-31, regions: [tamil_nadu]}
seasonal_durations:
  - {start: 07-01, end: 08-31, duration_pct: 135}
  - {start: 09-01, end: 11-30, duration_pct: 117}
next_crops: [sugarcane, wheat]
spacing: {row_cm: 90}
stage_days: [28, 48, 151, 138]
stage_source: iit_bombay
stage_starts_pct: {tillering: 12, grand_growth: 33, late: 74}
critical_stages:
  - {stage: establishment, day: 20}
  - {stage: tillering, day: 75}
  - {stage: grand_growth, day: 180}
frost: {limit_c: 2}
heat: {limit_c: 43, stages: [initial, tillering]}
kc: [0.4, 1.25, 0.75]
root_depth_m: 1.6
shallow_root_depth_m: 1.2
depletion_fraction: 0.65
can_ratoon: true
establishment_days: [0]
can_lodge: true
