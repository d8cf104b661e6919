- code: tea
  seed_rate:
    per_hectare: [10800, 13200]
    unit: plants
  seed_treatment: seed_sapling
  varieties:
    - {names: [TV 1, TV 23, TV 25, TV 26]}
    - {names: [UPASI 3, UPASI 9, TRF 1], regions: [south, tamil_nadu]}
  nutrients:
    unit: kg_per_hectare
    total: {n: 120, p2o5: 30, k2o: 120}
    splits:
      - {stage: new_flush, month: 4, n: 70, p2o5: 30, k2o: 70}
      - {stage: monsoon_end, month: 9, n: 50, k2o: 50}
    advice:
      en: The full dose is for mature tea of average yield; adjust it to your yield and soil test. Apply it on moist soil, not in heavy rain.
      hi: पूरी मात्रा औसत उपज वाले पुराने बागान की है; सही मात्रा उपज और मिट्टी की जांच पर निर्भर है। नम मिट्टी में डालें, तेज़ बारिश में नहीं।
      ta: முழு அளவு சராசரி மகசூல் தரும் முதிர்ந்த தோட்டத்துக்கானது; சரியான அளவு மகசூலையும் மண் பரிசோதனையையும் பொறுத்தது. கனமழையில் அல்லாமல் ஈர மண்ணில் இடுங்கள்.
  young_plant_nutrient_fractions: [0.3, 0.6, 0.8]
  growth_advice: grow_tea
  weed_control:
    practice: weed_orchard
  harvest_signs:
    en: Pluck two leaves and a bud every 7 to 10 days in the growing season.
    hi: बढ़वार के मौसम में हर 7 से 10 दिन पर दो पत्ती और एक कली तोड़ें।
    ta: வளரும் பருவத்தில் 7 முதல் 10 நாளுக்கு ஒருமுறை இரண்டு இலை ஒரு மொட்டு பறியுங்கள்.
  storage: store_none
  sources: [tnau_horticulture, model_written]
