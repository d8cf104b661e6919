- code: bromadiolone
  kind: rodenticide
  name: {en: bromadiolone, hi: ब्रोमाडियोलोन, ta: புரோமடயலோன்}
- code: bacillus_thuringiensis
  kind: biological
  name: {en: Bacillus thuringiensis, hi: बैसिलस थुरिंजिएंसिस, ta: பேசில்லஸ் துரிஞ்சியென்சிஸ்}
- code: beauveria
  kind: biological
  name: {en: Beauveria, hi: ब्यूवेरिया, ta: பியூவேரியா}
- code: metarhizium
  kind: biological
  name: {en: Metarhizium, hi: मेटाराइज़ियम, ta: மெட்டாரைசியம்}
- code: neem
  kind: biological
  name: {en: neem-based azadirachtin, hi: नीम की दवा अज़ाडिरेक्टिन, ta: வேம்பு மருந்து அசாடிராக்டின்}
  aliases: [azadirachtin]
- code: paecilomyces
  kind: biological
  name: {en: Paecilomyces, hi: पेसिलोमाइसीज़, ta: பேசிலோமைசிஸ்}
- code: pseudomonas
  kind: biological
  name: {en: Pseudomonas, hi: स्यूडोमोनास, ta: சூடோமோனாஸ்}
- code: trichoderma
  kind: biological
  name: {en: Trichoderma, hi: ट्राइकोडर्मा, ta: டிரைக்கோடெர்மா}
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
- code: manganese_sulphate
  kind: nutrient
  name: {en: manganese sulphate, hi: मैंगनीज़ सल्फेट, ta: மாங்கனீசு சல்பேட்}
- code: potassium_nitrate
  kind: nutrient
  name: {en: potassium nitrate, hi: पोटैशियम नाइट्रेट, ta: பொட்டாசியம் நைட்ரேட்}
- code: urea
  kind: nutrient
  name: {en: urea, hi: यूरिया, ta: யூரியா}
- code: zinc_sulphate
  kind: nutrient
  name: {en: zinc sulphate, hi: जिंक सल्फेट, ta: ஜிங்க் சல்பேட்}
