- code: safflower
  seed_rate:
    per_hectare: 10
    unit: kg
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [PBNS 12, A 1, ISF 764, NARI 6]}
  duration_days: [120, 135]
  nutrients:
    unit: kg_per_hectare
    total: {n: 40, p2o5: 25, k2o: 0}
    splits:
      - {stage: sowing, day: 0, n: 40, p2o5: 25}
    advice: &nutrient_advice
      en: Place all of it in moist soil below the seed.
      hi: पूरी खाद नम मिट्टी में बीज के नीचे डालें।
      ta: முழு உரத்தையும் விதைக்குக் கீழே ஈர மண்ணில் இடுங்கள்.
  regional_nutrients:
    - regions: [tamil_nadu]
      unit: kg_per_hectare
      total: {n: 20, p2o5: 0, k2o: 0}
      splits:
        - {stage: sowing, day: 0, n: 20}
      advice: *nutrient_advice
  growth_advice: grow_oilseed
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Harvest when the leaves and heads are brown, early in the morning while the spines are soft.
    hi: पत्तियां और डोडे भूरे होने पर सुबह जल्दी काटें, जब कांटे नरम रहते हैं।
    ta: இலைகளும் பூத்தலைகளும் பழுப்பானதும், முள் மென்மையாக இருக்கும் அதிகாலையில் அறுவடை செய்யுங்கள்.
  storage: store_oilseed
  sources: [tnau_agriculture, model_written]
