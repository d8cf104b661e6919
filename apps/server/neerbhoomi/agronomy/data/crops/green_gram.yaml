rank: 12
name: {en: green gram, hi: मूंग, ta: பாசிப்பயறு}
aliases: [greengram, moong, mung, mungbean, mung bean, moong bean, मूँग, मुंग, pasipayaru, pasi payaru, pachai payaru, பச்சைப்பயறு, பச்சை பயறு, பாசி பயறு, பாசிப்பயிறு, பாசிப்பயறில்]
group: pulse
sowing_windows:
  - {season: kharif, start: 06-25, end: 07-25}
  - {season: zaid, start: 03-10, end: 04-10}
  - {season: adi, start: 06-15, end: 07-31, regions: [tamil_nadu]}
  - {season: purattasi, start: 09-15, end: 10-31, regions: [tamil_nadu]}
  - {season: thai, start: 01-01, end: 02-15, regions: [tamil_nadu]}
next_crops: [rice, wheat]
southern_next_crops: [rice, sorghum]
spacing: {row_cm: 30, plant_cm: 10}
stage_days: [8, 12, 24, 16]
stage_source: iit_bombay
stage_starts_pct: {branching: 25, flowering: 48, pod_filling: 66, late: 85}
critical_stages:
  - {stage: flowering, day: 30}
  - {stage: pod_filling, day: 45}
frost: {limit_c: 3}
heat: {limit_c: 42, stages: [flowering, pod_filling]}
kc: [0.4, 1.05, 0.35]
root_depth_m: 0.8
shallow_root_depth_m: 0.6
depletion_fraction: 0.45
is_legume: true
first_watering_day: 18
ripens_dry: true
is_drought_tolerant: true
