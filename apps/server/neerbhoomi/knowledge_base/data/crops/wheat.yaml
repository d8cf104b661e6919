- code: wheat
  name: {en: wheat, hi: गेहूं, ta: கோதுமை}
  aliases: [gehu, gehun, गेहूँ, godhumai]
  sowing_windows: [{season: rabi, start: 11-01, end: 11-25}]
  seed_rate: {per_hectare: 100, unit: kg}
  seed_treatment: seed_trichoderma
  spacing: {row_cm: 20}
  varieties: [{names: [DBW 187, HD 3086]}]
  duration_days: [120, 150]
  irrigation_stages: [{stage: crown_root, day: 21}, {stage: flowering, day: 85}]
  nutrients:
    total: {n: 120, p2o5: 60, k2o: 40}
    splits: [{stage: sowing, day: 0, n: 60, p2o5: 60, k2o: 40}, {stage: crown_root, day: 21, n: 30}, {stage: tillering, day: 45, n: 30}]
    advice: {en: Add 10 kg of zinc sulphate an acre., hi: प्रति एकड़ 10 किलो जिंक सल्फेट डालें।, ta: ஏக்கருக்கு 10 கிலோ ஜிங்க் சல்பேட் இடுங்கள்.}
  growth_advice: grow_tillers
  weed_control: {practice: weed_wheat, herbicides: [{ingredient: clodinafop, method: post_emergence, target: grasses, days_after_sowing: [30, 35]}]}
  harvest_signs: {en: Harvest when the grain is hard., hi: दाना सख्त होने पर काटें।, ta: மணி கடினமானதும் அறுவடை செய்யுங்கள்.}
  storage: store_grain
  sources: [model_written]
