- code: grapes
  seed_rate:
    per_hectare: [1250, 1666]
    unit: plants
  seed_treatment: seed_sapling
  varieties:
    - {names: [Thompson Seedless, Sonaka, Manik Chaman, Sharad Seedless, Red Globe]}
    - {names: [Perlette, Flame Seedless], regions: [north_west]}
    - {names: [Muscat Hamburg, Thompson Seedless, Red Globe], regions: [tamil_nadu]}
  nutrients:
    unit: g_per_plant
    total: {n: 600, p2o5: 240, k2o: 1200}
    splits:
      - {stage: foundation_pruning, month: 4, n: 300, p2o5: 120, k2o: 600}
      - {stage: fruit_pruning, month: 10, n: 300, p2o5: 120, k2o: 600}
    advice: &nutrient_advice
      en: Vines get the full dose from their third year. Spread each dose over two months, and use much less with drip.
      hi: बेलों को पूरी मात्रा तीसरे साल से दी जाती है। हर खुराक दो महीने में बांटकर दें, और ड्रिप में इससे काफी कम लगती है।
      ta: கொடிகளுக்கு மூன்றாம் ஆண்டு முதலே முழு அளவு உரம் தேவை. ஒவ்வொரு அளவையும் இரண்டு மாதத்தில் பிரித்து இடுங்கள்; சொட்டுநீரில் மிகக் குறைவாகவே தேவை.
  regional_nutrients:
    - regions: [tamil_nadu]
      unit: g_per_plant
      total: {n: 600, p2o5: 240, k2o: 1200}
      splits:
        - {stage: foundation_pruning, month: 6, n: 300, p2o5: 120, k2o: 600}
        - {stage: fruit_pruning, month: 12, n: 300, p2o5: 120, k2o: 600}
      advice: *nutrient_advice
    - regions: [north_west]
      unit: g_per_plant
      total: {n: 460, p2o5: 240, k2o: 480}
      splits:
        - {stage: fruit_pruning, month: 2, n: 230, p2o5: 240, k2o: 240}
        - {stage: fruit_set, month: 4, n: 230, k2o: 240}
      advice: *nutrient_advice
  young_plant_nutrient_fractions: [0.33, 0.67]
  growth_advice: grow_orchard
  weed_control:
    practice: weed_orchard
  harvest_signs:
    en: Cut when the berries at the tip of the bunch are soft and sweet, because grapes do not ripen after picking.
    hi: गुच्छे के सिरे के दाने नरम और मीठे हो जाएं तभी काटें, क्योंकि अंगूर तोड़ने के बाद नहीं पकते।
    ta: பறித்த பின் திராட்சை பழுக்காது, எனவே குலையின் நுனிப் பழங்கள் இனித்த பிறகே வெட்டுங்கள்.
  storage: store_fresh
  sources: [tnau_horticulture, model_written]
