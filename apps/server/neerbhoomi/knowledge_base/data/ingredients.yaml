- code: acetamiprid
  kind: insecticide
  name: {en: acetamiprid, hi: एसिटामिप्रिड, ta: அசிடாமிப்ரிட்}
- code: buprofezin
  kind: insecticide
  name: {en: buprofezin, hi: बुप्रोफेज़िन, ta: புப்ரோஃபெசின்}
- code: cartap
  kind: insecticide
  name: {en: cartap hydrochloride, hi: कारटाप हाइड्रोक्लोराइड, ta: கார்டாப் ஹைட்ரோகுளோரைடு}
  aliases: [cartap, padan]
- code: chlorantraniliprole
  kind: insecticide
  name: {en: chlorantraniliprole, hi: क्लोरएंट्रानिलिप्रोल, ta: குளோரான்ட்ரானிலிப்ரோல்}
  aliases: [coragen, कोराजन, கோராஜன்]
- code: cyantraniliprole
  kind: insecticide
  name: {en: cyantraniliprole, hi: सायनट्रानिलिप्रोल, ta: சயன்ட்ரானிலிப்ரோல்}
- code: diafenthiuron
  kind: insecticide
  name: {en: diafenthiuron, hi: डायफेंथियूरॉन, ta: டயாஃபென்தியூரான்}
- code: emamectin
  kind: insecticide
  name: {en: emamectin benzoate, hi: इमामेक्टिन बेंज़ोएट, ta: எமாமெக்டின் பென்சோயேட்}
  aliases: [emamectin]
- code: fipronil
  kind: insecticide
  name: {en: fipronil, hi: फिप्रोनिल, ta: ஃபிப்ரோனில்}
- code: flonicamid
  kind: insecticide
  name: {en: flonicamid, hi: फ्लोनिकामिड, ta: ஃப்ளோனிகாமிட்}
  aliases: [ulala]
- code: flubendiamide
  kind: insecticide
  name: {en: flubendiamide, hi: फ्लूबेंडामाइड, ta: ஃப்ளூபெண்டியாமைடு}
- code: imidacloprid
  kind: insecticide
  name: {en: imidacloprid, hi: इमिडाक्लोप्रिड, ta: இமிடாகுளோபிரிட்}
  aliases: [confidor]
- code: lambda_cyhalothrin
  kind: insecticide
  name: {en: lambda-cyhalothrin, hi: लैम्डा साइहैलोथ्रिन, ta: லாம்டா சைஹாலோத்ரின்}
- code: propargite
  kind: insecticide
  name: {en: propargite, hi: प्रोपरगाइट, ta: புரோபார்கைட்}
- code: pymetrozine
  kind: insecticide
  name: {en: pymetrozine, hi: पाइमेट्रोज़िन, ta: பைமெட்ரோசின்}
- code: pyriproxyfen
  kind: insecticide
  name: {en: pyriproxyfen, hi: पायरीप्रॉक्सीफेन, ta: பைரிப்ராக்ஸிஃபென்}
- code: spinetoram
  kind: insecticide
  name: {en: spinetoram, hi: स्पिनेटोरम, ta: ஸ்பைனிடோரம்}
- code: spiromesifen
  kind: insecticide
  name: {en: spiromesifen, hi: स्पाइरोमेसिफेन, ta: ஸ்பைரோமெசிஃபென்}
- code: thiamethoxam
  kind: insecticide
  name: {en: thiamethoxam, hi: थायामेथोक्सम, ta: தயாமெத்தாக்சம்}
  aliases: [actara]
- code: triflumezopyrim
  kind: insecticide
  name: {en: triflumezopyrim, hi: ट्राइफ्लूमेज़ोपाइरिम, ta: டிரைஃப்ளூமெசோபைரிம்}
  aliases: [pexalon]
- code: azoxystrobin
  kind: fungicide
  name: {en: azoxystrobin, hi: एज़ोक्सीस्ट्रोबिन, ta: அசாக்ஸிஸ்ட்ரோபின்}
- code: azoxystrobin_difenoconazole
  kind: fungicide
  name: {en: azoxystrobin with difenoconazole, hi: एज़ोक्सीस्ट्रोबिन और डाइफेनोकोनाज़ोल का मिश्रण, ta: அசாக்ஸிஸ்ட்ரோபின் டைஃபெனோகோனசோல் கலவை}
  aliases: [amistar top]
- code: carbendazim
  kind: fungicide
  name: {en: carbendazim, hi: कार्बेन्डाज़िम, ta: கார்பெண்டாசிம்}
  aliases: [bavistin, बाविस्टिन]
- code: carbendazim_mancozeb
  kind: fungicide
  name: {en: carbendazim with mancozeb, hi: कार्बेन्डाज़िम और मैंकोज़ेब का मिश्रण, ta: கார்பெண்டாசிம் மேன்கோசெப் கலவை}
- code: carboxin
  kind: fungicide
  name: {en: carboxin, hi: कार्बोक्सिन, ta: கார்பாக்சின்}
  aliases: [vitavax]
- code: carboxin_thiram
  kind: fungicide
  name: {en: carboxin with thiram, hi: कार्बोक्सिन और थीरम का मिश्रण, ta: கார்பாக்சின் திரம் கலவை}
- code: chlorothalonil
  kind: fungicide
  name: {en: chlorothalonil, hi: क्लोरोथैलोनिल, ta: குளோரோதலோனில்}
- code: copper_hydroxide
  kind: fungicide
  name: {en: copper hydroxide, hi: कॉपर हाइड्रॉक्साइड, ta: காப்பர் ஹைட்ராக்சைடு}
- code: copper_oxychloride
  kind: fungicide
  name: {en: copper oxychloride, hi: कॉपर ऑक्सीक्लोराइड, ta: காப்பர் ஆக்ஸிகுளோரைடு}
  aliases: [blitox]
- code: cymoxanil_mancozeb
  kind: fungicide
  name: {en: cymoxanil with mancozeb, hi: साइमोक्सानिल और मैंकोज़ेब का मिश्रण, ta: சைமாக்சானில் மேன்கோசெப் கலவை}
- code: difenoconazole
  kind: fungicide
  name: {en: difenoconazole, hi: डाइफेनोकोनाज़ोल, ta: டைஃபெனோகோனசோல்}
- code: hexaconazole
  kind: fungicide
  name: {en: hexaconazole, hi: हेक्साकोनाज़ोल, ta: ஹெக்சாகோனசோல்}
- code: isoprothiolane
  kind: fungicide
  name: {en: isoprothiolane, hi: आइसोप्रोथियोलेन, ta: ஐசோபுரோதயோலேன்}
- code: mancozeb
  kind: fungicide
  name: {en: mancozeb, hi: मैंकोज़ेब, ta: மேன்கோசெப்}
- code: metalaxyl
  kind: fungicide
  name: {en: metalaxyl, hi: मेटालैक्सिल, ta: மெட்டலாக்சில்}
- code: metalaxyl_mancozeb
  kind: fungicide
  name: {en: metalaxyl with mancozeb, hi: मेटालैक्सिल और मैंकोज़ेब का मिश्रण, ta: மெட்டலாக்சில் மேன்கோசெப் கலவை}
  aliases: [ridomil]
- code: propiconazole
  kind: fungicide
  name: {en: propiconazole, hi: प्रोपिकोनाज़ोल, ta: புரோபிகோனசோல்}
- code: propineb
  kind: fungicide
  name: {en: propineb, hi: प्रोपिनेब, ta: புரோபினெப்}
- code: tebuconazole
  kind: fungicide
  name: {en: tebuconazole, hi: टेबुकोनाज़ोल, ta: டெபுகோனசோல்}
- code: tebuconazole_trifloxystrobin
  kind: fungicide
  name: {en: tebuconazole with trifloxystrobin, hi: टेबुकोनाज़ोल और ट्राइफ्लॉक्सीस्ट्रोबिन का मिश्रण, ta: டெபுகோனசோல் டிரைஃப்ளாக்ஸிஸ்ட்ரோபின் கலவை}
  aliases: [nativo]
- code: thifluzamide
  kind: fungicide
  name: {en: thifluzamide, hi: थाइफ्लूज़ामाइड, ta: திஃப்ளூசமைடு}
- code: validamycin
  kind: fungicide
  name: {en: validamycin, hi: वैलिडामाइसिन, ta: வேலிடாமைசின்}
- code: wettable_sulphur
  kind: fungicide
  name: {en: wettable sulphur, hi: घुलनशील गंधक, ta: நனையும் கந்தகம்}
- code: atrazine
  kind: herbicide
  name: {en: atrazine, hi: एट्राज़ीन, ta: அட்ரசின்}
- code: bispyribac
  kind: herbicide
  name: {en: bispyribac sodium, hi: बिस्पायरीबैक सोडियम, ta: பிஸ்பைரிபேக் சோடியம்}
  aliases: [bispyribac, nominee gold, नॉमिनी गोल्ड]
- code: clodinafop
  kind: herbicide
  name: {en: clodinafop, hi: क्लोडिनाफॉप, ta: குளோடினாஃபாப்}
- code: imazethapyr
  kind: herbicide
  name: {en: imazethapyr, hi: इमाज़ेथापायर, ta: இமாசெதாபைர்}
- code: metribuzin
  kind: herbicide
  name: {en: metribuzin, hi: मेट्रीब्यूज़िन, ta: மெட்ரிபுசின்}
  aliases: [sencor]
- code: metsulfuron
  kind: herbicide
  name: {en: metsulfuron methyl, hi: मेटसल्फ्यूरॉन मिथाइल, ta: மெட்சல்ஃப்யூரான் மெத்தில்}
  aliases: [metsulfuron, algrip]
- code: pendimethalin
  kind: herbicide
  name: {en: pendimethalin, hi: पेंडीमेथालिन, ta: பெண்டிமெத்தலின்}
- code: pretilachlor
  kind: herbicide
  name: {en: pretilachlor, hi: प्रेटिलाक्लोर, ta: பிரிட்டிலாகுளோர்}
- code: pyrithiobac
  kind: herbicide
  name: {en: pyrithiobac sodium, hi: पायरीथायोबैक सोडियम, ta: பைரிதயோபேக் சோடியம்}
- code: quizalofop
  kind: herbicide
  name: {en: quizalofop ethyl, hi: क्विज़ालोफॉप इथाइल, ta: குயிசலோஃபாப் எத்தில்}
  aliases: [quizalofop, targa super]
- code: tembotrione
  kind: herbicide
  name: {en: tembotrione, hi: टेम्बोट्रायोन, ta: டெம்போட்ரியோன்}
  aliases: [laudis]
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
