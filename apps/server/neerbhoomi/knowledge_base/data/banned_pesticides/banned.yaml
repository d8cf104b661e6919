- code: alachlor
  name: {en: alachlor, hi: एलाक्लोर, ta: அலாகுளோர்}
  ambiguous_brands: [lasso, लासो]
  status: banned
  sources: [cibrc_banned]
- code: aldicarb
  name: {en: aldicarb, hi: एल्डीकार्ब, ta: ஆல்டிகார்ப்}
  aliases: [temik]
  brands: [टेमिक, டெமிக்]
  status: banned
  sources: [cibrc_banned]
- code: aldrin
  name: {en: aldrin, hi: एल्ड्रिन, ta: ஆல்ட்ரின்}
  status: banned
  sources: [cibrc_banned]
- code: benzene_hexachloride
  name: {en: benzene hexachloride, hi: बेंज़ीन हेक्साक्लोराइड, ta: பென்சீன் ஹெக்சாகுளோரைடு}
  aliases: [bhc, बीएचसी]
  brands: [b h c, बी एच सी, பி எச் சி, பி ஹெச் சி]
  status: banned
  sources: [cibrc_banned]
- code: benomyl
  name: {en: benomyl, hi: बेनोमिल, ta: பெனோமில்}
  brands: [बेनलेट, பென்லேட்]
  aliases: [benlate]
  status: banned
  sources: [cibrc_banned]
- code: calcium_cyanide
  name: {en: calcium cyanide, hi: कैल्शियम साइनाइड, ta: கால்சியம் சயனைடு}
  status: banned
  sources: [cibrc_banned]
- code: carbaryl
  name: {en: carbaryl, hi: कार्बारिल, ta: கார்பரில்}
  aliases: [sevin, कार्बेरिल]
  brands: [सेविन, செவின்]
  status: banned
  sources: [cibrc_banned]
- code: chlorobenzilate
  name: {en: chlorobenzilate, hi: क्लोरोबेंज़िलेट, ta: குளோரோபென்சிலேட்}
  aliases: [chlorbenzilate]
  status: banned
  sources: [cibrc_banned]
- code: chlordane
  name: {en: chlordane, hi: क्लोरडेन, ta: குளோர்டேன்}
  status: banned
  sources: [cibrc_banned]
- code: chlorfenvinphos
  name: {en: chlorfenvinphos, hi: क्लोरफेनविनफॉस, ta: குளோர்ஃபென்வின்பாஸ்}
  aliases: [chlorofenvinphos]
  status: banned
  sources: [cibrc_banned]
- code: copper_acetoarsenite
  name: {en: copper acetoarsenite, hi: कॉपर एसिटोआर्सेनाइट, ta: காப்பர் அசிட்டோஆர்சனைட்}
  status: banned
  sources: [cibrc_banned]
- code: diazinon
  name: {en: diazinon, hi: डायज़िनॉन, ta: டயாசினான்}
  brands: [basudin, बासुडिन]
  status: banned
  sources: [cibrc_banned]
- code: dibromochloropropane
  name: {en: dibromochloropropane, hi: डाइब्रोमोक्लोरोप्रोपेन, ta: டைபுரோமோகுளோரோபுரோப்பேன்}
  aliases: [dbcp]
  status: banned
  sources: [cibrc_banned]
- code: dichlorvos
  name: {en: dichlorvos, hi: डाइक्लोरवॉस, ta: டைகுளோர்வாஸ்}
  aliases: [dichlorovos, ddvp, nuvan, नुवान, நுவான்]
  brands: [डीडीवीपी, டிடிவிபி, न्यूवान, நூவான்]
  status: banned
  sources: [cibrc_banned]
- code: dicofol
  name: {en: dicofol, hi: डाइकोफॉल, ta: டைகோஃபால்}
  aliases: [kelthane, டைக்கோபால்]
  brands: [केलथेन, கெல்தேன், डायकोफोल]
  status: banned
  sources: [cibrc_banned]
- code: dieldrin
  name: {en: dieldrin, hi: डाइएल्ड्रिन, ta: டைஎல்ட்ரின்}
  status: banned
  sources: [cibrc_banned]
- code: dinocap
  name: {en: dinocap, hi: डाइनोकैप, ta: டைனோகேப்}
  brands: [केराथेन]
  aliases: [karathane, कैराथेन]
  status: banned
  sources: [cibrc_banned]
- code: endosulfan
  name: {en: endosulfan, hi: एंडोसल्फान, ta: எண்டோசல்பான்}
  aliases: [endosulphan, thiodan, इंडोसल्फान, एण्डोसल्फान, என்டோசல்பான்]
  brands: [endo, endocel, थायोडान, தயோடான்]
  status: banned
  sources: [cibrc_banned]
- code: endrin
  name: {en: endrin, hi: एंड्रिन, ta: எண்ட்ரின்}
  status: banned
  sources: [cibrc_banned]
- code: ethyl_mercury_chloride
  name: {en: ethyl mercury chloride, hi: इथाइल मरकरी क्लोराइड, ta: எத்தில் மெர்குரி குளோரைடு}
  status: banned
  sources: [cibrc_banned]
- code: ethyl_parathion
  name: {en: ethyl parathion, hi: इथाइल पैराथियान, ta: எத்தில் பாரத்தியான்}
  aliases: [parathion]
  status: banned
  sources: [cibrc_banned]
- code: ethylene_dibromide
  name: {en: ethylene dibromide, hi: एथिलीन डाइब्रोमाइड, ta: எத்திலீன் டைபுரோமைடு}
  status: banned
  sources: [cibrc_banned]
- code: fenarimol
  name: {en: fenarimol, hi: फेनारिमोल, ta: ஃபெனாரிமோல்}
  status: banned
  sources: [cibrc_banned]
- code: fenthion
  name: {en: fenthion, hi: फेंथियान, ta: ஃபென்தியான்}
  brands: [lebaycid, लेबेसिड]
  status: banned
  sources: [cibrc_banned]
- code: heptachlor
  name: {en: heptachlor, hi: हेप्टाक्लोर, ta: ஹெப்டாகுளோர்}
  status: banned
  sources: [cibrc_banned]
- code: lindane
  name: {en: lindane, hi: लिंडेन, ta: லிண்டேன்}
  brands: [gamaxin, गेमेक्सिन, காமாக்சின், கமாக்சின்]
  aliases: [gammexane, गैमेक्सीन]
  status: banned
  sources: [cibrc_banned]
- code: linuron
  name: {en: linuron, hi: लिन्यूरॉन, ta: லினுரான்}
  status: banned
  sources: [cibrc_banned]
- code: maleic_hydrazide
  name: {en: maleic hydrazide, hi: मैलिक हाइड्राज़ाइड, ta: மாலிக் ஹைட்ரசைடு}
  status: banned
  sources: [cibrc_banned]
- code: menazon
  name: {en: menazon, hi: मेनाज़ोन, ta: மெனசான்}
  status: banned
  sources: [cibrc_banned]
- code: methomyl
  name: {en: methomyl, hi: मेथोमिल, ta: மெத்தோமில்}
  aliases: [lannate]
  brands: [लेनेट, लैनेट, லானேட்]
  status: banned
  sources: [cibrc_banned]
- code: methoxy_ethyl_mercury_chloride
  name: {en: methoxy ethyl mercury chloride, hi: मेथॉक्सी इथाइल मरकरी क्लोराइड, ta: மெத்தாக்சி எத்தில் மெர்குரி குளோரைடு}
  brands: [agallol, aretan, एमिसान, एमीसान, एगलाल, எமிசான்]
  aliases: [emisan]
  status: banned
  sources: [cibrc_banned]
- code: methyl_parathion
  name: {en: methyl parathion, hi: मिथाइल पैराथियान, ta: மெத்தில் பாரத்தியான்}
  aliases: [folidol, फॉलीडॉल, பாலிடால்]
  brands: [metacid, फोलीडॉल, फोलिडोल, मेटासिड, மெட்டாசிட், ஃபாலிடால்]
  status: banned
  sources: [cibrc_banned]
- code: metoxuron
  name: {en: metoxuron, hi: मेटोक्सुरॉन, ta: மெட்டாக்சுரான்}
  status: banned
  sources: [cibrc_banned]
- code: nicotine_sulphate
  name: {en: nicotine sulphate, hi: निकोटीन सल्फेट, ta: நிக்கோட்டின் சல்பேட்}
  status: banned
  sources: [cibrc_banned]
- code: nitrofen
  name: {en: nitrofen, hi: नाइट्रोफेन, ta: நைட்ரோஃபென்}
  status: banned
  sources: [cibrc_banned]
- code: paraquat_dimethyl_sulphate
  name: {en: paraquat dimethyl sulphate, hi: पैराक्वाट डाइमिथाइल सल्फेट, ta: பாராகுவாட் டைமெத்தில் சல்பேட்}
  status: banned
  sources: [cibrc_banned]
- code: pentachloronitrobenzene
  name: {en: pentachloronitrobenzene, hi: पेंटाक्लोरोनाइट्रोबेंज़ीन, ta: பென்டாகுளோரோநைட்ரோபென்சீன்}
  aliases: [pcnb, quintozene]
  status: banned
  sources: [cibrc_banned]
- code: pentachlorophenol
  name: {en: pentachlorophenol, hi: पेंटाक्लोरोफिनोल, ta: பென்டாகுளோரோபீனால்}
  status: banned
  sources: [cibrc_banned]
- code: phenyl_mercury_acetate
  name: {en: phenyl mercury acetate, hi: फिनाइल मरकरी एसीटेट, ta: பினைல் மெர்குரி அசிட்டேட்}
  status: banned
  sources: [cibrc_banned]
- code: phorate
  name: {en: phorate, hi: फोरेट, ta: ஃபோரேட்}
  aliases: [thimet, थिमेट, போரேட், திம்மட்]
  brands: [forate, foret, थाइमेट, திமெட், thymet, timet, थायमेट, फोरेड, ஃபோரேட், திம்மெட், தைமெட்]
  status: banned
  sources: [cibrc_banned]
- code: phosphamidon
  name: {en: phosphamidon, hi: फॉस्फामिडॉन, ta: பாஸ்பாமிடான்}
  brands: [डाइमेक्रॉन, डेमोक्रोन, டைமெக்ரான், டெமக்ரான்]
  aliases: [dimecron]
  status: banned
  sources: [cibrc_banned]
- code: sodium_cyanide
  name: {en: sodium cyanide, hi: सोडियम साइनाइड, ta: சோடியம் சயனைடு}
  status: banned
  sources: [cibrc_banned]
- code: sodium_methane_arsonate
  name: {en: sodium methane arsonate, hi: सोडियम मीथेन आर्सोनेट, ta: சோடியம் மீத்தேன் ஆர்சனேட்}
  status: banned
  sources: [cibrc_banned]
- code: tetradifon
  name: {en: tetradifon, hi: टेट्राडिफॉन, ta: டெட்ராடிஃபான்}
  status: banned
  sources: [cibrc_banned]
- code: thiometon
  name: {en: thiometon, hi: थायोमेटॉन, ta: தயோமெட்டான்}
  status: banned
  sources: [cibrc_banned]
- code: toxaphene
  name: {en: toxaphene, hi: टॉक्साफीन, ta: டாக்சாஃபீன்}
  aliases: [camphechlor]
  status: banned
  sources: [cibrc_banned]
- code: triazophos
  name: {en: triazophos, hi: ट्राइज़ोफॉस, ta: டிரையசோபாஸ்}
  brands: [होस्टाथियान, ஹோஸ்டாத்தியான், ஹாஸ்டாதியான், டிரையசோபாஸ்]
  aliases: [trizophos, hostathion, ट्राइजोफास]
  status: banned
  sources: [cibrc_banned]
- code: tridemorph
  name: {en: tridemorph, hi: ट्राइडेमॉर्फ, ta: டிரைடிமார்ஃப்}
  brands: [कैलिक्सिन, காலிக்சின்]
  aliases: [calixin]
  status: banned
  sources: [cibrc_banned]
- code: trichloroacetic_acid
  name: {en: trichloroacetic acid, hi: ट्राइक्लोरोएसिटिक एसिड, ta: டிரைகுளோரோஅசிட்டிக் அமிலம்}
  status: banned
  sources: [cibrc_banned]
- code: trichlorfon
  name: {en: trichlorfon, hi: ट्राइक्लोरफॉन, ta: டிரைகுளோர்ஃபான்}
  brands: [dipterex]
  status: banned
  sources: [cibrc_banned]
