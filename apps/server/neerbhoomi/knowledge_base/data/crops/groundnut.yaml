- code: groundnut
  seed_rate:
    per_hectare: [100, 120]
    unit: kg
    note:
      en: This is the weight of kernels; bold varieties need more.
      hi: यह गिरी का वज़न है; मोटे दाने वाली किस्मों में ज़्यादा लगेगा।
      ta: இது பருப்பின் எடை; பெரிய பருப்பு ரகங்களுக்குக் கூடுதலாகத் தேவை.
  seed_treatment: seed_legume
  varieties:
    - {names: [GG 20, GJG 32, TG 37A, TAG 24, Girnar 4]}
    - {names: [Kadiri 6, Kadiri Lepakshi, Dharani, GPBD 4], regions: [south]}
    - {names: [TMV 14, VRI 8, CO 7, BSR 2], regions: [tamil_nadu]}
  duration_days: [100, 125]
  nutrients:
    unit: kg_per_hectare
    total: {n: 25, p2o5: 50, k2o: 40}
    splits:
      - {stage: sowing, day: 0, n: 25, p2o5: 50, k2o: 40}
    advice: &nutrient_advice
      en: At 40 to 45 days put 160 kg of gypsum an acre beside the plants and earth up; skip it on limy soil.
      hi: 40 से 45 दिन पर प्रति एकड़ 160 किलो जिप्सम पौधों के पास डालकर मिट्टी चढ़ाएं; चूने वाली मिट्टी में न डालें।
      ta: 40 முதல் 45 நாளில் ஏக்கருக்கு 160 கிலோ ஜிப்சம் இட்டு மண் அணையுங்கள்; சுண்ணாம்பு மண்ணில் தேவையில்லை.
  regional_nutrients:
    - regions: [tamil_nadu]
      unit: kg_per_hectare
      total: {n: 25, p2o5: 50, k2o: 75}
      splits:
        - {stage: sowing, day: 0, n: 25, p2o5: 50, k2o: 75}
      advice: *nutrient_advice
  growth_advice: grow_groundnut
  weed_control:
    practice: weed_groundnut
  harvest_signs:
    en: Lift when the older leaves turn yellow and most shells are dark on the inside.
    hi: पुरानी पत्तियां पीली पड़ें और ज़्यादातर फलियों का छिलका अंदर से गहरा हो जाए, तब खुदाई करें।
    ta: முதிர்ந்த இலைகள் மஞ்சளாகி, பெரும்பாலான காய்களின் உள் ஓடு கருத்ததும் பிடுங்குங்கள்.
  storage: store_oilseed
  sources: [tnau_agriculture, cibrc_herbicides, model_written]
