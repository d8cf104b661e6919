- code: soil_fertility
  category: fertilizer
  name: {en: soil fertility, hi: मिट्टी की उर्वरता, ta: மண் வளம்}
  facts:
    - text:
        en: Add 4 to 5 tonnes of rotted manure an acre each year, plough in straw or a green manure instead of burning, grow a pulse in turn, and fertilize by a soil test.
        hi: हर साल प्रति एकड़ 4 से 5 टन सड़ी गोबर खाद डालें, पराली जलाने की जगह उसे या हरी खाद मिट्टी में मिलाएं, बारी से दलहन लें और खाद मिट्टी की जांच से दें।
        ta: ஆண்டுதோறும் ஏக்கருக்கு 4 முதல் 5 டன் மக்கிய எரு இடுங்கள்; தாளை எரிக்காமல் அதையோ பசுந்தாளையோ மடக்கி உழுங்கள்; சுழற்சியில் பயறு போடுங்கள்; மண் சோதனைப்படி உரமிடுங்கள்.
      sources: [model_written]

- code: fertilizer_injury
  category: fertilizer
  name: {en: too much fertilizer, hi: ज़्यादा खाद, ta: அதிக உரம்}
  facts:
    - text:
        en: Water the field well at once to dilute it; in paddy, drain and refill with fresh water. Give no more fertilizer or spray for two weeks, and fill the gaps if plants die.
        hi: तुरंत अच्छा पानी देकर खाद को पतला करें; धान में पानी निकालकर ताज़ा भरें। दो हफ़्ते कोई खाद या दवा न दें, और पौधे मरें तो खाली जगह भरें।
        ta: உடனே நன்கு நீர் பாய்ச்சி உரத்தை நீர்க்கச் செய்யுங்கள்; நெல்லில் வடித்துப் புது நீர் கட்டுங்கள். இரண்டு வாரம் உரமோ மருந்தோ வேண்டாம்; செடி செத்தால் பாடு நிரப்புங்கள்.
      sources: [model_written]

- code: urea_substitute
  category: fertilizer
  name: {en: instead of urea, hi: यूरिया की जगह, ta: யூரியாவுக்கு மாற்று}
  aliases: [ammonium sulphate, अमोनियम सल्फेट, அமோனியம் சல்பேட்]
  facts:
    - text:
        en: For one bag of urea, give two bags of ammonium sulphate. For one bag of DAP, give three bags of super phosphate with 20 kg of urea. Nano urea does not replace either.
        hi: एक बोरी यूरिया की जगह दो बोरी अमोनियम सल्फेट दें। एक बोरी डीएपी की जगह तीन बोरी सुपर फॉस्फेट और 20 किलो यूरिया। नैनो यूरिया इनकी जगह नहीं ले सकता।
        ta: ஒரு மூட்டை யூரியாவுக்குப் பதில் இரண்டு மூட்டை அமோனியம் சல்பேட் இடலாம். ஒரு மூட்டை டிஏபிக்குப் பதில் மூன்று மூட்டை சூப்பரும் 20 கிலோ யூரியாவும். நானோ யூரியா இவற்றுக்கு ஈடாகாது.
      sources: [model_written]

- code: growth_regulators
  category: growth
  name: {en: growth regulators, hi: वृद्धि नियामक, ta: வளர்ச்சி ஊக்கிகள்}
  aliases: [pgr, gibberellic acid, ga3, ethrel, ethephon, lihocin, chlormequat, paclobutrazol, cultar, mepiquat, triacontanol, जिबरेलिक]
  facts:
    - text:
        en: Growth regulators work only on certain crops and in tiny amounts, and too much deforms the crop. Use one only if its label names your crop, at exactly that dose. Correct water and fertilizer come first.
        hi: वृद्धि नियामक कुछ ही फसलों पर और बहुत कम मात्रा में काम करते हैं; ज़्यादा से फसल बिगड़ती है। लेबल पर आपकी फसल हो तभी, ठीक उतनी मात्रा में डालें। पहले पानी और खाद ठीक करें।
        ta: வளர்ச்சி ஊக்கிகள் சில பயிர்களில், மிகச் சிறு அளவில் மட்டுமே பலன் தரும்; அதிகமானால் பயிர் கெடும். லேபிளில் உங்கள் பயிர் இருந்தால் மட்டும் அதே அளவில் பயன்படுத்துங்கள்.
      sources: [model_written]
