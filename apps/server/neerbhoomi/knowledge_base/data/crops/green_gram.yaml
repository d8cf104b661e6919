- code: green_gram
  seed_rate:
    per_hectare: 20
    unit: kg
    note:
      en: Use half as much again for a summer or rice-fallow crop.
      hi: गर्मी की या धान के बाद की फसल में डेढ़ गुना बीज लें।
      ta: கோடை அல்லது நெல் தரிசுப் பயிருக்கு ஒன்றரை மடங்கு விதை தேவை.
  seed_treatment: seed_legume
  varieties:
    - {names: [Virat, Shikha, MH 421, MH 1142, SML 668]}
    - {names: [CO 8, VBN 4, ADT 3], regions: [tamil_nadu]}
  duration_days: [60, 75]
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
    - regions: [tamil_nadu]
      unit: kg_per_hectare
      total: {n: 25, p2o5: 50, k2o: 25}
      splits:
        - {stage: sowing, day: 0, n: 25, p2o5: 50, k2o: 25}
      advice: *nutrient_advice
  growth_advice: grow_pulse
  weed_control:
    practice: weed_short_crop
  harvest_signs:
    en: Harvest when 80 percent of the pods have turned dark, before they shatter.
    hi: करीब 80 प्रतिशत फलियां काली पड़ने पर, चटकने से पहले काटें।
    ta: 80 சதவீதக் காய்கள் கருத்ததும், வெடிக்கும் முன் அறுவடை செய்யுங்கள்.
  storage: store_pulse
  sources: [tnau_agriculture, cibrc_herbicides, model_written]
