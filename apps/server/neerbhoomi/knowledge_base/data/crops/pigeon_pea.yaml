- code: pigeon_pea
  seed_rate:
    per_hectare: [10, 15]
    unit: kg
  seed_treatment: seed_legume
  varieties:
    - {names: [BDN 716, BSMR 736, ICPL 87119, GRG 811]}
    - {names: [PAU 881, AL 882, Pusa 992], regions: [north_west]}
    - {names: [Narendra Arhar 2, IPA 203, UPAS 120], regions: [gangetic]}
    - {names: [CO 8, CO (Rg) 7, VBN 3], regions: [tamil_nadu]}
  duration_days: [140, 190]
  nutrients:
    unit: kg_per_hectare
    total: {n: 25, p2o5: 50, k2o: 25}
    rainfed_fraction: 0.5
    splits:
      - {stage: sowing, day: 0, n: 25, p2o5: 50, k2o: 25}
    advice:
      en: Give it all at sowing with 8 kg of sulphur an acre, and half as much to a rainfed crop. The crop makes its own nitrogen, so it needs no urea later.
      hi: पूरी खाद बुवाई पर प्रति एकड़ 8 किलो गंधक के साथ दें, और असिंचित फसल में आधी। फसल अपनी नाइट्रोजन खुद बनाती है, इसलिए बाद में यूरिया नहीं चाहिए।
      ta: முழு உரத்தையும் ஏக்கருக்கு 8 கிலோ கந்தகத்துடன் அடியுரமாக இடுங்கள்; மானாவாரிக்குப் பாதி போதும். பயிரே தழைச்சத்தை உருவாக்குவதால் பிறகு யூரியா தேவையில்லை.
  growth_advice: grow_pulse
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Cut the plants when 80 percent of the pods are brown.
    hi: करीब 80 प्रतिशत फलियां भूरी होने पर पौधे काटें।
    ta: 80 சதவீதக் காய்கள் பழுப்பானதும் செடிகளை அறுங்கள்.
  storage: store_pulse
  sources: [tnau_agriculture, cibrc_herbicides, model_written]
