- code: sugarcane
  seed_rate:
    per_hectare: [50000, 75000]
    unit: setts
    note:
      en: The lower figure is for three-bud setts and the higher for two-bud setts.
      hi: कम संख्या तीन आंख और ज़्यादा संख्या दो आंख वाले टुकड़ों की है।
      ta: குறைந்த எண்ணிக்கை மூன்று பருக் கரணைக்கும், அதிக எண்ணிக்கை இரு பருக் கரணைக்கும் உரியது.
  seed_treatment: seed_setts
  varieties:
    - {names: [Co 0118, Co 15023, CoLk 14201, CoS 13235]}
    - {names: [Co 86032, CoM 0265, Co 09004], regions: [west, south, central]}
    - {names: [Co 86032, Co 11015, Co 0212], regions: [tamil_nadu]}
  duration_days: [300, 365]
  nutrients:
    unit: kg_per_hectare
    total: {n: 150, p2o5: 60, k2o: 50}
    splits:
      - {stage: planting, day: 0, n: 50, p2o5: 60, k2o: 50}
      - {stage: tillering, day: 45, n: 50}
      - {stage: earthing_up, day: 90, n: 50}
    advice: &nutrient_advice
      en: Mix in about 5 tonnes of rotted manure an acre before planting. A ratoon crop needs a quarter more nitrogen.
      hi: बुवाई से पहले प्रति एकड़ करीब 5 टन सड़ी गोबर खाद मिलाएं। पेड़ी में एक चौथाई नाइट्रोजन ज़्यादा दें।
      ta: நடும் முன் ஏக்கருக்கு 5 டன் மக்கிய தொழு உரம் இடுங்கள். மறுதாம்புக்குக் கால் பங்கு தழைச்சத்து கூடுதலாகத் தேவை.
  regional_nutrients:
    - regions: [west, south]
      unit: kg_per_hectare
      total: {n: 250, p2o5: 115, k2o: 115}
      splits:
        - {stage: planting, day: 0, n: 25, p2o5: 57.5, k2o: 57.5}
        - {stage: tillering, day: 45, n: 100}
        - {stage: vegetative, day: 90, n: 25}
        - {stage: earthing_up, day: 135, n: 100, p2o5: 57.5, k2o: 57.5}
      advice: *nutrient_advice
    - regions: [tamil_nadu]
      unit: kg_per_hectare
      total: {n: 300, p2o5: 100, k2o: 200}
      splits:
        - {stage: planting, day: 0, p2o5: 100}
        - {stage: establishment, day: 30, n: 100, k2o: 65}
        - {stage: tillering, day: 60, n: 100, k2o: 65}
        - {stage: earthing_up, day: 90, n: 100, k2o: 70}
      advice: *nutrient_advice
  growth_advice: grow_sugarcane
  weed_control:
    practice: weed_long_crop
  harvest_signs:
    en: Cut at ground level when the lower leaves have dried, the buds swell and the cane rings when tapped.
    hi: नीचे की पत्तियां सूख जाएं, आंखें उभरें और ठोकने पर गन्ना खनके, तब ज़मीन से सटाकर काटें।
    ta: அடிச் சோகை காய்ந்து, பருக்கள் புடைத்து, தட்டினால் கணீரென ஒலித்ததும் தரையோடு வெட்டுங்கள்.
  storage: store_none
  sources: [pau_kharif, tnau_agriculture, icar_kharif, cibrc_herbicides, model_written]
