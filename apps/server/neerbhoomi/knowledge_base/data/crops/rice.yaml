- code: rice
  seed_rate:
    per_hectare: [20, 40]
    unit: kg
    note:
      en: The dates and seed are for the nursery; transplant at three to four weeks, and use the lower rate for hybrids and fine grain.
      hi: तारीख और बीज नर्सरी के लिए हैं; तीन से चार हफ्ते की पौध रोपें, और संकर व बारीक धान में कम मात्रा लें।
      ta: இவை நாற்றங்காலுக்கான தேதியும் அளவும்; மூன்று, நான்கு வார நாற்றை நடுங்கள், வீரிய ஒட்டு, சன்ன ரகங்களுக்குக் குறைந்த அளவு போதும்.
  seed_treatment: seed_rice
  varieties:
    - {names: [Swarna Sub1, MTU 1010, Sahbhagi Dhan, DRR Dhan 44]}
    - {names: [PR 126, PR 131, Pusa Basmati 1509, Pusa Basmati 1718, Pusa Basmati 1847], regions: [north_west]}
    - {names: [Sarjoo 52, NDR 359, Swarna Sub1, Rajendra Mahsuri 1, Pusa Basmati 1718], regions: [gangetic]}
    - {names: [Ranjit Sub1, Bahadur Sub1], regions: [north_east]}
    - {names: [BPT 5204, RNR 15048, MTU 1010, MTU 1121, Uma], regions: [south]}
    - {names: [ADT 53, CO 51, ADT 43, CO 52, TKM 13, CR 1009 Sub1], regions: [tamil_nadu]}
  duration_days: [90, 130]
  nutrients:
    unit: kg_per_hectare
    total: {n: 120, p2o5: 60, k2o: 40}
    splits:
      - {stage: planting, day: 0, n: 60, p2o5: 60, k2o: 40}
      - {stage: tillering, day: 21, n: 30}
      - {stage: panicle_initiation, day: 45, n: 30}
    advice: &nutrient_advice
      en: Add 10 kg of zinc sulphate an acre at puddling, and lower the water before spreading urea. Basmati and tall local varieties need about half this nitrogen.
      hi: लेव के समय प्रति एकड़ 10 किलो जिंक सल्फेट डालें और यूरिया से पहले पानी कम कर लें। बासमती और लंबी देसी किस्मों में करीब आधी नाइट्रोजन दें।
      ta: சேற்று உழவில் ஏக்கருக்கு 10 கிலோ ஜிங்க் சல்பேட் இட்டு, யூரியா இடும் முன் நீரைக் குறையுங்கள். பாசுமதி, பாரம்பரிய ரகங்களுக்குப் பாதி தழைச்சத்து போதும்.
  regional_nutrients:
    - regions: [north_west]
      unit: kg_per_hectare
      total: {n: 105, p2o5: 30, k2o: 30}
      splits:
        - {stage: planting, day: 0, n: 35, p2o5: 30, k2o: 30}
        - {stage: tillering, day: 21, n: 35}
        - {stage: panicle_initiation, day: 42, n: 35}
      advice: *nutrient_advice
    - regions: [tamil_nadu]
      unit: kg_per_hectare
      total: {n: 150, p2o5: 50, k2o: 50}
      splits:
        - {stage: planting, day: 0, n: 37.5, p2o5: 50, k2o: 12.5}
        - {stage: tillering, day: 21, n: 37.5, k2o: 12.5}
        - {stage: panicle_initiation, day: 45, n: 37.5, k2o: 12.5}
        - {stage: heading, day: 65, n: 37.5, k2o: 12.5}
      advice: *nutrient_advice
  growth_advice: grow_cereal
  weed_control:
    practice: weed_rice
  harvest_signs:
    en: Harvest when about 80 percent of the grains are straw-coloured, and drain the field 10 days before.
    hi: करीब 80 प्रतिशत दाने सुनहरे होने पर कटाई करें और उससे 10 दिन पहले खेत का पानी निकाल दें।
    ta: 80 சதவீத மணிகள் பொன்னிறமானதும் அறுவடை செய்யுங்கள்; அதற்கு 10 நாள் முன்பே நீரை வடித்துவிடுங்கள்.
  storage: store_grain
  sources: [pau_kharif, tnau_agriculture, icar_kharif, cibrc_herbicides, model_written]
