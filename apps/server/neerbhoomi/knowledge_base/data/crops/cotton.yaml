- code: cotton
  seed_rate:
    per_hectare: [2, 2.5]
    unit: kg
    note:
      en: This is for Bt hybrids; ordinary varieties need about four times as much.
      hi: यह बीटी संकर के लिए है; साधारण किस्मों में करीब चार गुना बीज लगता है।
      ta: இது பிடி வீரிய ஒட்டு ரகத்துக்கு; சாதாரண ரகங்களுக்கு நான்கு மடங்கு விதை தேவை.
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [RCH 659 BG II, Ajeet 155 BG II, Suraj, NH 615]}
    - {names: [PAU Bt 2, PAU Bt 3, RCH 773 BG II, F 2228], regions: [north_west]}
    - {names: [MCU 5, MCU 7, SVPR 2, CO 17], regions: [tamil_nadu]}
  duration_days: [150, 180]
  nutrients:
    unit: kg_per_hectare
    total: {n: 120, p2o5: 60, k2o: 60}
    splits:
      - {stage: sowing, day: 0, n: 40, p2o5: 60, k2o: 60}
      - {stage: budding, day: 40, n: 40}
      - {stage: flowering, day: 65, n: 40}
    advice: &nutrient_advice
      en: This is for Bt hybrids; ordinary varieties need about two thirds. Too much urea brings sucking pests.
      hi: यह मात्रा बीटी संकर की है; साधारण किस्मों में करीब दो तिहाई दें। ज़्यादा यूरिया से रस चूसने वाले कीट बढ़ते हैं।
      ta: இது பிடி வீரிய ஒட்டு ரகத்துக்கான அளவு; சாதாரண ரகங்களுக்கு மூன்றில் இரண்டு பங்கு போதும். அதிக யூரியாவால் சாறு உறிஞ்சும் பூச்சி பெருகும்.
  regional_nutrients:
    - regions: [north_west]
      unit: kg_per_hectare
      total: {n: 137.5, p2o5: 30, k2o: 0}
      splits:
        - {stage: sowing, day: 0, p2o5: 30}
        - {stage: vegetative, day: 35, n: 68.75}
        - {stage: flowering, day: 65, n: 68.75}
      advice: *nutrient_advice
  growth_advice: grow_cotton
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Pick the fully open bolls after the dew has dried, every two to three weeks.
    hi: ओस सूखने के बाद पूरे खिले टिंडे हर दो-तीन हफ्ते में चुनें।
    ta: பனி உலர்ந்த பின், நன்கு வெடித்த காய்களிலிருந்து இரண்டு, மூன்று வாரத்துக்கு ஒருமுறை பஞ்சு எடுங்கள்.
  storage: store_cotton
  sources: [pau_kharif, icar_kharif, tnau_agriculture, cibrc_herbicides, model_written]
