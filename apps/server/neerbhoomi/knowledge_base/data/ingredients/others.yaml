- code: bromadiolone
  kind: rodenticide
  name: {en: bromadiolone, hi: ब्रोमाडियोलोन, ta: புரோமடயலோன்}
- code: bacillus_thuringiensis
  kind: biological
  name: {en: Bacillus thuringiensis, hi: बैसिलस थुरिंजिएंसिस, ta: பேசில்லஸ் துரிஞ்சியென்சிஸ்}
  doses:
    spray: {amount: 2, unit: g_per_litre, sources: [tnau_agriculture, icar_kharif]}
- code: beauveria
  kind: biological
  name: {en: Beauveria, hi: ब्यूवेरिया, ta: பியூவேரியா}
  doses:
    spray: {formulation: 1.15% WP, amount: 5, unit: g_per_litre, sources: [cibrc_bio_insecticides]}
- code: metarhizium
  kind: biological
  name: {en: Metarhizium, hi: मेटाराइज़ियम, ta: மெட்டாரைசியம்}
  doses:
    spray: {formulation: 1.15% WP, amount: 5, unit: g_per_litre, sources: [cibrc_bio_insecticides]}
    # The register's highest amount of the powder; ICAR advises the soil use.
    soil: {amount: 5, unit: kg_per_hectare, g_per_tree: 50, sources: [cibrc_bio_insecticides, icar_kharif, model_written]}
- code: neem
  kind: biological
  name: {en: neem-based azadirachtin, hi: नीम की दवा अज़ाडिरेक्टिन, ta: வேம்பு மருந்து அசாடிராக்டின்}
  aliases: [azadirachtin]
  doses:
    spray: {formulation: 1500 ppm, amount: 5, unit: ml_per_litre, sources: [icar_kharif, cibrc_bio_insecticides]}
- code: paecilomyces
  kind: biological
  name: {en: Paecilomyces, hi: पेसिलोमाइसीज़, ta: பேசிலோமைசிஸ்}
  doses:
    soil: {amount: 5, unit: kg_per_hectare, g_per_tree: 60, sources: [cibrc_bio_insecticides, tnau_horticulture]}
- code: pseudomonas
  kind: biological
  name: {en: Pseudomonas, hi: स्यूडोमोनास, ta: சூடோமோனாஸ்}
  doses:
    spray: {amount: 5, unit: g_per_litre, sources: [tnau_horticulture]}
    soil: {amount: 2.5, unit: kg_per_hectare, g_per_tree: 25, sources: [tnau_agriculture, model_written]}
- code: trichoderma
  kind: biological
  name: {en: Trichoderma, hi: ट्राइकोडर्मा, ta: டிரைக்கோடெர்மா}
  doses:
    soil: {amount: 2.5, unit: kg_per_hectare, g_per_tree: 50, sources: [tnau_agriculture, icar_rabi]}
    drench: {amount: 10, unit: g_per_litre, sources: [icar_kharif]}
    seed_treatment: {amount: 4, unit: g_per_kg_seed, sources: [tnau_agriculture]}
- code: verticillium
  kind: biological
  name: {en: Verticillium lecanii, hi: वर्टिसिलियम लेकानी, ta: வெர்ட்டிசிலியம் லெகானி}
  aliases: [lecanicillium]
  doses:
    spray: {formulation: 1.15% WP, amount: 5, unit: g_per_litre, sources: [cibrc_bio_insecticides]}
- code: helicoverpa_npv
  kind: biological
  name: {en: Helicoverpa NPV, hi: हेलिकोवर्पा एनपीवी, ta: ஹெலிகோவெர்பா என்பிவி}
  aliases: [npv, hanpv, एनपीवी]
  doses:
    spray: {formulation: 2% AS, amount: 1, unit: ml_per_litre, sources: [cibrc_bio_insecticides]}
- code: bordeaux_mixture
  kind: mineral
  name: {en: Bordeaux mixture, hi: बोर्डो मिश्रण, ta: போர்டோ கலவை}
  aliases: [bordo mixture]
  doses:
    spray: {amount: 10, unit: g_per_litre, sources: [tnau_horticulture, icar_kharif]}
- code: naa
  kind: hormone
  name: {en: naphthyl acetic acid, hi: नेफ्थाइल एसिटिक एसिड, ta: நாப்தைல் அசிட்டிக் அமிலம்}
  aliases: [planofix, प्लानोफिक्स, பிளானோபிக்ஸ்]
- code: borax
  kind: nutrient
  name: {en: borax, hi: बोरेक्स, ta: போராக்ஸ்}
- code: calcium_nitrate
  kind: nutrient
  name: {en: calcium nitrate, hi: कैल्शियम नाइट्रेट, ta: கால்சியம் நைட்ரேட்}
- code: dap
  kind: nutrient
  name: {en: DAP, hi: डीएपी, ta: டிஏபி}
- code: ferrous_sulphate
  kind: nutrient
  name: {en: ferrous sulphate, hi: फेरस सल्फेट, ta: பெரஸ் சல்பேட்}
- code: gypsum
  kind: nutrient
  name: {en: gypsum, hi: जिप्सम, ta: ஜிப்சம்}
- code: magnesium_sulphate
  kind: nutrient
  name: {en: magnesium sulphate, hi: मैग्नीशियम सल्फेट, ta: மெக்னீசியம் சல்பேட்}
  aliases: [magnesium, मैग्नीशियम, மெக்னீசியம்]
- code: manganese_sulphate
  kind: nutrient
  name: {en: manganese sulphate, hi: मैंगनीज़ सल्फेट, ta: மாங்கனீசு சல்பேட்}
  aliases: [manganese, मैंगनीज, மாங்கனீசு]
- code: potassium_nitrate
  kind: nutrient
  name: {en: potassium nitrate, hi: पोटैशियम नाइट्रेट, ta: பொட்டாசியம் நைட்ரேட்}
- code: urea
  kind: nutrient
  name: {en: urea, hi: यूरिया, ta: யூரியா}
- code: zinc_sulphate
  kind: nutrient
  name: {en: zinc sulphate, hi: जिंक सल्फेट, ta: ஜிங்க் சல்பேட்}
