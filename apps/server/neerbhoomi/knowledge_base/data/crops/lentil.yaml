- code: lentil
  seed_rate:
    per_hectare: [30, 45]
    unit: kg
  seed_treatment: seed_legume
  varieties:
    - {names: [IPL 316, IPL 220, L 4717, HUL 57, LL 1373]}
  duration_days: [110, 140]
  nutrients:
    unit: kg_per_hectare
    total: {n: 20, p2o5: 40, k2o: 20}
    rainfed_fraction: 0.5
    splits:
      - {stage: sowing, day: 0, n: 20, p2o5: 40, k2o: 20}
    advice: &nutrient_advice
      en: Give it all at sowing with 8 kg of sulphur an acre, and half as much to a rainfed crop. The crop makes its own nitrogen, so it needs no urea later.
      hi: पूरी खाद बुवाई पर प्रति एकड़ 8 किलो गंधक के साथ दें, और असिंचित फसल में आधी। फसल अपनी नाइट्रोजन खुद बनाती है, इसलिए बाद में यूरिया नहीं चाहिए।
      ta: முழு உரத்தையும் ஏக்கருக்கு 8 கிலோ கந்தகத்துடன் அடியுரமாக இடுங்கள்; மானாவாரிக்குப் பாதி போதும். பயிரே தழைச்சத்தை உருவாக்குவதால் பிறகு யூரியா தேவையில்லை.
  regional_nutrients:
    - regions: [north_west]
      unit: kg_per_hectare
      total: {n: 12.5, p2o5: 20, k2o: 0}
      splits:
        - {stage: sowing, day: 0, n: 12.5, p2o5: 20}
      advice: *nutrient_advice
  growth_advice: grow_pulse
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Harvest when the plants turn yellow and the pods are brown.
    hi: पौधे पीले और फलियां भूरी हो जाएं, तब काटें।
    ta: செடிகள் மஞ்சளாகிக் காய்கள் பழுப்பானதும் அறுவடை செய்யுங்கள்.
  storage: store_pulse
  sources: [pau_rabi, model_written]
