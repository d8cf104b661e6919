- code: banana
  seed_rate:
    per_hectare: 3086
    unit: plants
  seed_treatment: seed_banana
  varieties:
    - {names: [Grand Naine, Robusta, Dwarf Cavendish]}
    - {names: [Grand Naine, Poovan, Nendran, Rasthali, Ney Poovan, Karpooravalli], regions: [south, tamil_nadu]}
  duration_days: [330, 420]
  nutrients:
    unit: g_per_plant
    total: {n: 200, p2o5: 60, k2o: 300}
    splits:
      - {stage: establishment, day: 30, n: 40, p2o5: 60, k2o: 50}
      - {stage: vegetative, day: 90, n: 55, k2o: 75}
      - {stage: grand_growth, day: 150, n: 55, k2o: 75}
      - {stage: bunch_emergence, day: 210, n: 50, k2o: 100}
    advice: &nutrient_advice
      en: Give each plant 10 kg of rotted manure at planting, and put fertilizer in a ring a foot from the stem. With drip, divide each dose into weekly parts.
      hi: रोपाई पर हर पौधे को 10 किलो सड़ी खाद दें और उर्वरक तने से एक फुट दूर घेरे में डालें। ड्रिप हो तो हर खुराक को हफ्तेवार हिस्सों में बांटें।
      ta: நடும்போது கன்றுக்கு 10 கிலோ தொழு உரம் இட்டு, உரத்தைத் தண்டிலிருந்து ஒரு அடி தள்ளி வட்டமாக இடுங்கள். சொட்டுநீர் இருந்தால் ஒவ்வொரு அளவையும் வாராவாரம் பிரித்துக் கொடுங்கள்.
  regional_nutrients:
    - regions: [tamil_nadu]
      unit: g_per_plant
      total: {n: 110, p2o5: 35, k2o: 330}
      splits:
        - {stage: vegetative, day: 75, n: 37, p2o5: 35, k2o: 110}
        - {stage: grand_growth, day: 135, n: 37, k2o: 110}
        - {stage: bunch_emergence, day: 195, n: 36, k2o: 110}
      advice: *nutrient_advice
  growth_advice: grow_banana
  weed_control:
    practice: weed_orchard
  harvest_signs:
    en: Cut the bunch when the fingers are plump and their ridges have rounded, three to four months after flowering.
    hi: फूल आने के तीन-चार महीने बाद, जब फलियां भर जाएं और उनकी धारें गोल हो जाएं, घौद काटें।
    ta: பூத்த மூன்று, நான்கு மாதத்தில், காய்கள் திரண்டு விளிம்புகள் மழுங்கியதும் தாரை வெட்டுங்கள்.
  storage: store_fresh
  sources: [tnau_horticulture, model_written]
