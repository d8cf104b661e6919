- code: azoxystrobin
  kind: fungicide
  name: {en: azoxystrobin, hi: एज़ोक्सीस्ट्रोबिन, ta: அசாக்ஸிஸ்ட்ரோபின்}
  brands: [amistar, एमिस्टार, அமிஸ்டார்]
- code: azoxystrobin_difenoconazole
  kind: fungicide
  name: {en: azoxystrobin with difenoconazole, hi: एज़ोक्सीस्ट्रोबिन और डाइफेनोकोनाज़ोल का मिश्रण, ta: அசாக்ஸிஸ்ட்ரோபின் டைஃபெனோகோனசோல் கலவை}
  aliases: [amistar top]
- code: captan
  kind: fungicide
  name: {en: captan, hi: कैप्टान, ta: கேப்டான்}
- code: carbendazim
  kind: fungicide
  name: {en: carbendazim, hi: कार्बेन्डाज़िम, ta: கார்பெண்டாசிம்}
  aliases: [bavistin, बाविस्टिन]
  brands: [பெவிஸ்டின், बेविस्टिन, बावस्टीन, பாவிஸ்டின்]
- code: carbendazim_mancozeb
  kind: fungicide
  name: {en: carbendazim with mancozeb, hi: कार्बेन्डाज़िम और मैंकोज़ेब का मिश्रण, ta: கார்பெண்டாசிம் மேன்கோசெப் கலவை}
  ambiguous_brands: [saaf, साफ, சாஃப், sixer]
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
  ambiguous_brands: [kavach, कवच]
- code: copper_hydroxide
  kind: fungicide
  name: {en: copper hydroxide, hi: कॉपर हाइड्रॉक्साइड, ta: காப்பர் ஹைட்ராக்சைடு}
- code: copper_oxychloride
  kind: fungicide
  name: {en: copper oxychloride, hi: कॉपर ऑक्सीक्लोराइड, ta: காப்பர் ஆக்ஸிகுளோரைடு}
  brands: [ब्लाइटॉक्स, பிளைடாக்ஸ், fytolan]
  aliases: [blitox]
- code: cymoxanil_mancozeb
  kind: fungicide
  name: {en: cymoxanil with mancozeb, hi: साइमोक्सानिल और मैंकोज़ेब का मिश्रण, ta: சைமாக்சானில் மேன்கோசெப் கலவை}
  brands: [curzate]
- code: difenoconazole
  kind: fungicide
  name: {en: difenoconazole, hi: डाइफेनोकोनाज़ोल, ta: டைஃபெனோகோனசோல்}
  ambiguous_brands: [score, स्कोर, ஸ்கோர்]
- code: hexaconazole
  kind: fungicide
  name: {en: hexaconazole, hi: हेक्साकोनाज़ोल, ta: ஹெக்சாகோனசோல்}
  brands: [contaf, कॉन्टाफ, கான்டாஃப்]
- code: isoprothiolane
  kind: fungicide
  name: {en: isoprothiolane, hi: आइसोप्रोथियोलेन, ta: ஐசோபுரோதயோலேன்}
- code: kasugamycin
  kind: fungicide
  name: {en: kasugamycin, hi: कासुगामाइसिन, ta: காசுகாமைசின்}
- code: mancozeb
  kind: fungicide
  name: {en: mancozeb, hi: मैंकोज़ेब, ta: மேன்கோசெப்}
  brands: [dithane, மான்கோசெப், மாங்கோசெப், indofil, m 45, डाइथेन, एम 45, டைத்தேன், எம் 45, इंडोफिल, डायथेन, एम पैंतालीस, இண்டோஃபில், இன்டோபில், டைதேன், டைத்தீன்]
- code: metalaxyl
  kind: fungicide
  name: {en: metalaxyl, hi: मेटालैक्सिल, ta: மெட்டலாக்சில்}
- code: metalaxyl_mancozeb
  kind: fungicide
  name: {en: metalaxyl with mancozeb, hi: मेटालैक्सिल और मैंकोज़ेब का मिश्रण, ta: மெட்டலாக்சில் மேன்கோசெப் கலவை}
  aliases: [ridomil]
  brands: [रिडोमिल, ரிடோமில்]
- code: propiconazole
  kind: fungicide
  name: {en: propiconazole, hi: प्रोपिकोनाज़ोल, ta: புரோபிகோனசோல்}
  brands: [टिल्ट, டில்ட்]
  ambiguous_brands: [tilt]
- code: propineb
  kind: fungicide
  name: {en: propineb, hi: प्रोपिनेब, ta: புரோபினெப்}
  brands: [antracol, एंट्राकोल, ஆன்ட்ராகால்]
- code: tebuconazole
  kind: fungicide
  name: {en: tebuconazole, hi: टेबुकोनाज़ोल, ta: டெபுகோனசோல்}
  brands: [folicur, raxil, फोलिकुर, ஃபாலிக்யூர்]
- code: tebuconazole_trifloxystrobin
  kind: fungicide
  name: {en: tebuconazole with trifloxystrobin, hi: टेबुकोनाज़ोल और ट्राइफ्लॉक्सीस्ट्रोबिन का मिश्रण, ta: டெபுகோனசோல் டிரைஃப்ளாக்ஸிஸ்ட்ரோபின் கலவை}
  aliases: [nativo]
  brands: [नेटिवो, நேட்டிவோ]
- code: thifluzamide
  kind: fungicide
  name: {en: thifluzamide, hi: थाइफ्लूज़ामाइड, ta: திஃப்ளூசமைடு}
- code: thiophanate_methyl
  kind: fungicide
  name: {en: thiophanate methyl, hi: थायोफेनेट मिथाइल, ta: தயோபனேட் மெத்தில்}
  brands: [thiophanate, topsin]
- code: thiram
  kind: fungicide
  name: {en: thiram, hi: थीरम, ta: திராம்}
- code: tricyclazole
  kind: fungicide
  name: {en: tricyclazole, hi: ट्राइसाइक्लाज़ोल, ta: டிரைசைக்ளசோல்}
  ambiguous_brands: [beam, बीम]
- code: validamycin
  kind: fungicide
  name: {en: validamycin, hi: वैलिडामाइसिन, ta: வேலிடாமைசின்}
- code: wettable_sulphur
  kind: fungicide
  name: {en: wettable sulphur, hi: घुलनशील गंधक, ta: நனையும் கந்தகம்}
- code: zineb
  kind: fungicide
  name: {en: zineb, hi: ज़िनेब, ta: சினெப்}
- code: kasugamycin_copper_oxychloride
  kind: fungicide
  name: {en: kasugamycin with copper oxychloride, hi: कासुगामाइसिन और कॉपर ऑक्सीक्लोराइड का मिश्रण, ta: காசுகாமைசின் காப்பர் ஆக்ஸிகுளோரைடு கலவை}
  brands: [conika]
- code: metalaxyl_chlorothalonil
  kind: fungicide
  name: {en: metalaxyl with chlorothalonil, hi: मेटालैक्सिल और क्लोरोथैलोनिल का मिश्रण, ta: மெட்டலாக்சில் குளோரோதலோனில் கலவை}
  brands: [folio gold]
