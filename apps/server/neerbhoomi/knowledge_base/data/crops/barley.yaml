- code: barley
  seed_rate:
    per_hectare: [85, 100]
    unit: kg
  seed_treatment: seed_cereal
  varieties:
    - {names: [DWRB 137, RD 2907, BH 946, PL 891, RD 2794]}
  duration_days: [115, 140]
  nutrients:
    unit: kg_per_hectare
    total: {n: 60, p2o5: 30, k2o: 15}
    splits:
      - {stage: sowing, day: 0, n: 30, p2o5: 30, k2o: 15}
      - {stage: tillering, day: 30, n: 30}
    advice:
      en: Do not exceed this nitrogen, because barley falls over easily.
      hi: इससे ज़्यादा नाइट्रोजन न दें, क्योंकि जौ जल्दी गिर जाता है।
      ta: பார்லி எளிதில் சாயும், எனவே இதற்கு மேல் தழைச்சத்து இட வேண்டாம்.
  growth_advice: grow_cereal
  weed_control:
    practice: weed_wheat
  harvest_signs:
    en: Harvest as soon as the ears droop and the grain is hard, before the ears break off.
    hi: बालियां झुकने और दाना सख्त होते ही, बालियां टूटने से पहले काट लें।
    ta: கதிர் வளைந்து மணி கடினமானதும், கதிர் ஒடியும் முன் அறுவடை செய்யுங்கள்.
  storage: store_grain
  sources: [pau_rabi, model_written]
