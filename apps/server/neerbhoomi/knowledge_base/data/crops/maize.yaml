- code: maize
  seed_rate:
    per_hectare: [20, 25]
    unit: kg
  seed_treatment: seed_trichoderma
  varieties:
    - {names: [DHM 117, HQPM 1, Bio 9544, DKC 9144]}
    - {names: [PMH 1, PMH 13, PMH 14, DKC 9144], regions: [north_west]}
    - {names: [CO 6, COH(M) 8], regions: [tamil_nadu]}
  duration_days: [95, 120]
  nutrients:
    unit: kg_per_hectare
    total: {n: 120, p2o5: 60, k2o: 40}
    splits:
      - {stage: sowing, day: 0, n: 40, p2o5: 60, k2o: 40}
      - {stage: knee_high, day: 25, n: 40}
      - {stage: tasselling, day: 45, n: 40}
    advice: &nutrient_advice
      en: Add 10 kg of zinc sulphate an acre at sowing. High-yielding irrigated hybrids can use more nitrogen, so ask for a soil test.
      hi: बुवाई पर प्रति एकड़ 10 किलो जिंक सल्फेट डालें। ज़्यादा उपज वाली सिंचित संकर किस्मों को और नाइट्रोजन लग सकती है, इसलिए मिट्टी की जांच कराएं।
      ta: விதைக்கும்போது ஏக்கருக்கு 10 கிலோ ஜிங்க் சல்பேட் இடுங்கள். இறவை வீரிய ஒட்டு ரகங்களுக்குக் கூடுதல் தழைச்சத்து தேவைப்படலாம், எனவே மண் பரிசோதனை செய்யுங்கள்.
  regional_nutrients:
    - regions: [tamil_nadu]
      unit: kg_per_hectare
      total: {n: 135, p2o5: 62.5, k2o: 50}
      splits:
        - {stage: sowing, day: 0, n: 33.75, p2o5: 62.5, k2o: 50}
        - {stage: knee_high, day: 25, n: 67.5}
        - {stage: tasselling, day: 45, n: 33.75}
      advice: *nutrient_advice
  growth_advice: grow_thinning
  weed_control:
    practice: weed_field_crop
  harvest_signs:
    en: Harvest when the husk is dry and the kernels are hard, with a black spot at their base.
    hi: भुट्टे का छिलका सूख जाए, दाने सख्त हों और उनकी जड़ पर काला निशान दिखे, तब तोड़ें।
    ta: கதிரின் மேலுறை காய்ந்து, மணிகள் கடினமாகி அடியில் கரும்புள்ளி தெரிந்ததும் அறுவடை செய்யுங்கள்.
  storage: store_grain
  sources: [pau_kharif, tnau_agriculture, icar_rabi, cibrc_herbicides, model_written]
