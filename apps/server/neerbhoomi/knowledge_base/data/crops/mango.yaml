- code: mango
  seed_rate:
    per_hectare: 100
    unit: plants
  seed_treatment: seed_sapling
  varieties:
    - {names: [Dashehari, Langra, Chausa, Amrapali, Mallika]}
    - {names: [Alphonso, Kesar, Ratna], regions: [west]}
    - {names: [Banganapalli, Totapuri, Neelum, Alphonso, Imam Pasand], regions: [south, tamil_nadu]}
  nutrients:
    unit: g_per_plant
    total: {n: 1000, p2o5: 500, k2o: 1000}
    splits:
      - {stage: after_harvest, month: 7, n: 500, p2o5: 500, k2o: 500}
      - {stage: monsoon_end, month: 9, n: 500, k2o: 500}
    advice: &nutrient_advice
      en: Trees get the full dose from their tenth year, with 50 kg of manure each. Spread it in a ring under the edge of the canopy.
      hi: पेड़ों को पूरी मात्रा दसवें साल से, 50 किलो गोबर खाद के साथ दी जाती है। इसे छतरी के घेरे में डालें।
      ta: பத்தாம் ஆண்டு முதலே மரத்துக்கு 50 கிலோ எருவுடன் முழு அளவு உரம் தேவை. கிளைப் பரப்பின் கீழ் வட்டமாக இடுங்கள்.
  regional_nutrients:
    - regions: [tamil_nadu]
      unit: g_per_plant
      total: {n: 1000, p2o5: 1000, k2o: 1500}
      splits:
        - {stage: after_harvest, month: 9, n: 1000, p2o5: 1000, k2o: 1500}
      advice: *nutrient_advice
  young_plant_nutrient_fractions: [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9]
  growth_advice: grow_orchard
  weed_control:
    practice: weed_orchard
  harvest_signs:
    en: Pick with a short stalk when the shoulders have filled out and the first ripe fruits drop by themselves.
    hi: फल के कंधे भर जाएं और पहले पके फल खुद टपकने लगें, तब छोटी डंडी के साथ तोड़ें।
    ta: காயின் தோள் திரண்டு, முதல் பழங்கள் தானாக விழத் தொடங்கியதும் சிறு காம்புடன் பறியுங்கள்.
  storage: store_fresh
  sources: [tnau_horticulture, model_written]
