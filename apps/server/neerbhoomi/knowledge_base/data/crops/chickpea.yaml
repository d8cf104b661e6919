- code: chickpea
  seed_rate:
    per_hectare: [60, 80]
    unit: kg
    note:
      en: Bold kabuli types need about half as much again.
      hi: मोटे काबुली चने में करीब डेढ़ गुना बीज लगता है।
      ta: பெரிய காபூலி ரகங்களுக்கு ஒன்றரை மடங்கு விதை தேவை.
  seed_treatment: seed_legume
  varieties:
    - {names: [JG 14, RVG 202, JAKI 9218, JG 36]}
    - {names: [GNG 1581, GNG 2171, PBG 10, Pusa 3043], regions: [north_west, gangetic]}
    - {names: [JG 11, NBeG 47], regions: [south]}
    - {names: [CO 3, CO 4], regions: [tamil_nadu]}
  duration_days: [100, 140]
  nutrients:
    unit: kg_per_hectare
    total: {n: 20, p2o5: 40, k2o: 20}
    rainfed_fraction: 0.5
    splits:
      - {stage: sowing, day: 0, n: 20, p2o5: 40, k2o: 20}
    advice:
      en: Give it all at sowing with 8 kg of sulphur an acre, and half as much to a rainfed crop. The crop makes its own nitrogen, so it needs no urea later.
      hi: पूरी खाद बुवाई पर प्रति एकड़ 8 किलो गंधक के साथ दें, और असिंचित फसल में आधी। फसल अपनी नाइट्रोजन खुद बनाती है, इसलिए बाद में यूरिया नहीं चाहिए।
      ta: முழு உரத்தையும் ஏக்கருக்கு 8 கிலோ கந்தகத்துடன் அடியுரமாக இடுங்கள்; மானாவாரிக்குப் பாதி போதும். பயிரே தழைச்சத்தை உருவாக்குவதால் பிறகு யூரியா தேவையில்லை.
  growth_advice: grow_pulse
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Harvest when the leaves turn brown and fall and the seed rattles in the pod.
    hi: पत्तियां भूरी होकर झड़ने लगें और घेंटी में दाना बजने लगे, तब काटें।
    ta: இலைகள் பழுத்து உதிர்ந்து, காயில் விதை குலுங்கியதும் அறுவடை செய்யுங்கள்.
  storage: store_pulse
  sources: [pau_rabi, tnau_agriculture, model_written]
