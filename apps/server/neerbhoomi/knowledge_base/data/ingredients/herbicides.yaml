- code: ametryn
  kind: herbicide
  name: {en: ametryn, hi: एमेट्रिन, ta: அமெட்ரின்}
- code: anilofos
  kind: herbicide
  name: {en: anilofos, hi: एनिलोफॉस, ta: அனிலோபாஸ்}
- code: atrazine
  kind: herbicide
  name: {en: atrazine, hi: एट्राज़ीन, ta: அட்ரசின்}
  brands: [atrataf, एट्राटाफ, அட்ராடாப், एट्राजिन, அட்ராசின், atranex, dhanuzine, धानुजीन, அட்ராடாஃப், அட்ரஜின்]
- code: bensulfuron
  kind: herbicide
  name: {en: bensulfuron, hi: बेनसल्फ्यूरॉन, ta: பென்சல்ஃப்யூரான்}
  brands: [londax, लोंडेक्स, லோண்டாக்ஸ், லண்டாக்ஸ்]
- code: bentazone
  kind: herbicide
  name: {en: bentazone, hi: बेंटाज़ोन, ta: பென்டசோன்}
  brands: [basagran, बासाग्रान]
- code: bispyribac
  kind: herbicide
  name: {en: bispyribac sodium, hi: बिस्पायरीबैक सोडियम, ta: பிஸ்பைரிபேக் சோடியம்}
  aliases: [bispyribac, nominee gold, नॉमिनी गोल्ड]
  brands: [நாமினி கோல்ட், नोमिनी गोल्ड]
  ambiguous_brands: [nominee, नॉमिनी, நாமினி]
- code: butachlor
  kind: herbicide
  name: {en: butachlor, hi: ब्यूटाक्लोर, ta: பியூட்டாகுளோர்}
  brands: [மாச்சட்டி, मचेटी]
  ambiguous_brands: [machete]
- code: carfentrazone
  kind: herbicide
  name: {en: carfentrazone, hi: कारफेंट्राज़ोन, ta: கார்ஃபென்ட்ரசோன்}
  ambiguous_brands: [affinity]
- code: chlorimuron
  kind: herbicide
  name: {en: chlorimuron, hi: क्लोरीम्यूरॉन, ta: குளோரிமியூரான்}
  brands: [kloben, almix, ஆல்மிக்ஸ், आलमिक्स, ऑलमिक्स, அல்மிக்ஸ், क्लोबेन]
- code: clethodim
  kind: herbicide
  name: {en: clethodim, hi: क्लेथोडिम, ta: கிளெதோடிம்}
- code: clodinafop
  kind: herbicide
  name: {en: clodinafop, hi: क्लोडिनाफॉप, ta: குளோடினாஃபாப்}
  brands: [topik]
  ambiguous_brands: [topic, टॉपिक, டாபிக்]
- code: clomazone
  kind: herbicide
  name: {en: clomazone, hi: क्लोमाज़ोन, ta: குளோமசோன்}
- code: cyhalofop
  kind: herbicide
  name: {en: cyhalofop, hi: साइहेलोफॉप, ta: சைஹாலோஃபாப்}
  brands: [clincher, क्लिंचर, கிளிஞ்சர்]
- code: dicamba
  kind: herbicide
  name: {en: dicamba, hi: डाइकाम्बा, ta: டைகாம்பா}
- code: diclosulam
  kind: herbicide
  name: {en: diclosulam, hi: डाइक्लोसुलम, ta: டைக்ளோசுலம்}
  brands: [strongarm, स्ट्रांगआर्म]
- code: diuron
  kind: herbicide
  name: {en: diuron, hi: डाययूरॉन, ta: டையூரான்}
- code: ethoxysulfuron
  kind: herbicide
  name: {en: ethoxysulfuron, hi: इथॉक्सीसल्फ्यूरॉन, ta: எத்தாக்ஸிசல்ஃப்யூரான்}
  brands: [sunrice, सनराइस, சன்ரைஸ்]
- code: fenoxaprop
  kind: herbicide
  name: {en: fenoxaprop, hi: फेनोक्साप्रॉप, ta: ஃபெனாக்சாப்ராப்}
  brands: [puma super, whip super, whipsuper, व्हिप सुपर, प्यूमा सुपर, விப் சூப்பர்]
- code: fluazifop
  kind: herbicide
  name: {en: fluazifop, hi: फ्लुआज़ीफॉप, ta: ஃப்ளூவாசிஃபாப்}
  brands: [fusilade, fusiflex, फ्यूजीलेड, ஃப்யூசிலேட்]
- code: fluchloralin
  kind: herbicide
  name: {en: fluchloralin, hi: फ्लूक्लोरालिन, ta: ஃப்ளூகுளோரலின்}
  brands: [basalin, बासालिन, பாசலின்]
- code: fomesafen
  kind: herbicide
  name: {en: fomesafen, hi: फोमेसाफेन, ta: ஃபோமிசாஃபென்}
- code: glufosinate
  kind: herbicide
  name: {en: glufosinate, hi: ग्लूफोसिनेट, ta: குளுஃபோசினேட்}
  brands: [sweep power, स्वीप पावर, ஸ்வீப் பவர்]
  ambiguous_brands: [basta, बस्ता, பாஸ்டா]
- code: glyphosate
  kind: herbicide
  name: {en: glyphosate, hi: ग्लाइफोसेट, ta: கிளைபோசேட்}
  brands: [roundup, round up, राउंड अप, ரவுண்ட் அப், ग्लाइफॉस्फेट, ग्लाइफो, ग्लायसेल, glyphosphate, glycel, glypho, mera 71, राउंडअप, राउंडप, ग्लाइसेल, ग्लाइसिल, मीरा 71, meera 71, mira 71, मीरा इकहत्तर, मेरा इकहत्तर, மீரா 71, மேரா 71, मेरा 71, ரவுண்டப், ரவுண்ட்அப், கிளைசெல், கிளைசில், gly phosphate, glide phosphate, glyco phosphate, glyphos, glytaf, raundap, round op, राउण्डअप, राउंडाप, ग्लाइको फॉस्फेट, ग्लाईफास, ரவுண்டப்பு, ரவுன்ட்அப், கிளைகோசெல், கிளைபாஸ், கிளைஃபோ]
- code: halosulfuron
  kind: herbicide
  name: {en: halosulfuron, hi: हेलोसल्फ्यूरॉन, ta: ஹாலோசல்ஃப்யூரான்}
  brands: [sempra, सेम्प्रा, செம்ப்ரா]
- code: haloxyfop
  kind: herbicide
  name: {en: haloxyfop, hi: हेलोक्सीफॉप, ta: ஹாலாக்ஸிஃபாப்}
  ambiguous_brands: [gallant, गैलेंट]
- code: imazamox
  kind: herbicide
  name: {en: imazamox, hi: इमाज़ामॉक्स, ta: இமாசமாக்ஸ்}
  ambiguous_brands: [odyssey]
- code: imazethapyr
  kind: herbicide
  name: {en: imazethapyr, hi: इमाज़ेथापायर, ta: இமாசெதாபைர்}
  brands: [परस्यूट, परसूट, பர்சூட், pursuit, इमेजाथापर, इमाजाथाइपर, इमेजाथाइपर]
  ambiguous_brands: [lagaam]
- code: isoproturon
  kind: herbicide
  name: {en: isoproturon, hi: आइसोप्रोट्यूरॉन, ta: ஐசோபுரோட்யூரான்}
  brands: [arelon, isoproturan]
- code: mesosulfuron
  kind: herbicide
  name: {en: mesosulfuron, hi: मीसोसल्फ्यूरॉन, ta: மீசோசல்ஃப்யூரான்}
  brands: [atlantis, अटलांटिस, एटलांटिस]
- code: mesotrione
  kind: herbicide
  name: {en: mesotrione, hi: मीसोट्रायोन, ta: மீசோட்ரியோன்}
  brands: [calaris, कैलारिस, கலாரிஸ்]
- code: metolachlor
  kind: herbicide
  name: {en: metolachlor, hi: मेटोलाक्लोर, ta: மெட்டோலாகுளோர்}
- code: metribuzin
  kind: herbicide
  name: {en: metribuzin, hi: मेट्रीब्यूज़िन, ta: மெட்ரிபுசின்}
  aliases: [sencor]
  brands: [सेंकोर, சென்கார், tata metri, सेनकोर, சென்கோர், செங்கார்]
- code: metsulfuron
  kind: herbicide
  name: {en: metsulfuron methyl, hi: मेटसल्फ्यूरॉन मिथाइल, ta: மெட்சல்ஃப்யூரான் மெத்தில்}
  aliases: [metsulfuron, algrip]
  brands: [एलग्रिप, अलग्रिप, ஆல்கிரிப், அல்கிரிப்]
- code: oxadiargyl
  kind: herbicide
  name: {en: oxadiargyl, hi: ऑक्साडायर्जिल, ta: ஆக்சாடையார்ஜில்}
  brands: [topstar, टॉपस्टार, டாப்ஸ்டார்]
- code: oxyfluorfen
  kind: herbicide
  name: {en: oxyfluorfen, hi: ऑक्सीफ्लोरफेन, ta: ஆக்ஸிஃப்ளூர்ஃபென்}
  brands: [oxygold, ऑक्सीगोल्ड, ஆக்ஸிகோல்ட்]
  ambiguous_brands: [goal, गोल, கோல்]
- code: paraquat
  kind: herbicide
  name: {en: paraquat, hi: पैराक्वाट, ta: பாராகுவாட்}
  brands: [gramoxone, ग्रामोक्सॉन, ग्रामेक्सोन, पैराकाट, पेराक्वेट, पैराक्वेट, पेराक्वाट, para quat, பாராகாட், பேராகுவாட், ग्रामोक्सोन, கிராமக்சோன், பாராக்வாட், para quit, para quote, para cot, para kwat, gramaxone, gramoxon, पैरा क्वाट, பாரா குவாட், கிராமாக்சோன், கிரமோக்சன், கிராமக்ஸோன்]
- code: pendimethalin
  kind: herbicide
  name: {en: pendimethalin, hi: पेंडीमेथालिन, ta: பெண்டிமெத்தலின்}
  brands: [pendi, stomp, पेंडी, dhanutop, पेंडामिल, பெண்டி]
  ambiguous_brands: [स्टॉम्प, ஸ்டாம்ப்]
- code: penoxsulam
  kind: herbicide
  name: {en: penoxsulam, hi: पेनोक्सुलम, ta: பெனாக்சுலம்}
- code: pinoxaden
  kind: herbicide
  name: {en: pinoxaden, hi: पिनोक्साडेन, ta: பினாக்சாடென்}
  ambiguous_brands: [axial, एक्सियल]
- code: pretilachlor
  kind: herbicide
  name: {en: pretilachlor, hi: प्रेटिलाक्लोर, ta: பிரிட்டிலாகுளோர்}
  brands: [rifit, sofit, रिफिट, ரிஃபிட், சோஃபிட், சோபிட், ரிபிட், सोफिट]
- code: propaquizafop
  kind: herbicide
  name: {en: propaquizafop, hi: प्रोपाक्विज़ाफॉप, ta: புரோபாகுயிசாஃபாப்}
  brands: [shaked, शाकेद]
  ambiguous_brands: [agil, एजिल, அஜில், எஜில்]
- code: pyrazosulfuron
  kind: herbicide
  name: {en: pyrazosulfuron, hi: पायराज़ोसल्फ्यूरॉन, ta: பைரசோசல்ஃப்யூரான்}
- code: pyrithiobac
  kind: herbicide
  name: {en: pyrithiobac sodium, hi: पायरीथायोबैक सोडियम, ta: பைரிதயோபேக் சோடியம்}
  brands: [hitweed, हिटवीड, ஹிட்வீட்]
- code: pyroxasulfone
  kind: herbicide
  name: {en: pyroxasulfone, hi: पायरोक्सासल्फोन, ta: பைராக்சாசல்ஃபோன்}
  brands: [awkira, अवकीरा]
- code: quizalofop
  kind: herbicide
  name: {en: quizalofop ethyl, hi: क्विज़ालोफॉप इथाइल, ta: குயிசலோஃபாப் எத்தில்}
  aliases: [quizalofop, targa super]
  brands: [targa, टरगा, टारगा, டர்கா, டார்கா, टरगा सुपर, टर्गा, டர்கா சூப்பர், क्विजालोफाप, குயிசலோபாப்]
- code: sulfentrazone
  kind: herbicide
  name: {en: sulfentrazone, hi: सल्फेंट्राज़ोन, ta: சல்ஃபென்ட்ரசோன்}
- code: sulfosulfuron
  kind: herbicide
  name: {en: sulfosulfuron, hi: सल्फोसल्फ्यूरॉन, ta: சல்போசல்ஃப்யூரான்}
  ambiguous_brands: [leader, लीडर, லீடர்]
- code: tembotrione
  kind: herbicide
  name: {en: tembotrione, hi: टेम्बोट्रायोन, ta: டெம்போட்ரியோன்}
  aliases: [laudis]
  brands: [लॉडिस, लाउडिस, லாடிஸ்]
- code: topramezone
  kind: herbicide
  name: {en: topramezone, hi: टोप्रामेज़ोन, ta: டோப்ராமெசோன்}
  brands: [tynzer, टिंजर, டின்சர்]
- code: two_four_d
  kind: herbicide
  name: {en: '2,4-D', hi: '2,4-डी', ta: '2,4-டி'}
  brands: [24 d, 24d, two four d, tu for di, टू फोर डी, टू फॉर डी, 24 डी, दो चार डी, टूफोरडी, two for d, too for d, 2 4 di, 2 4 டீ, டூ ஃபோர் டி, டூ போர் டி, 24 டி, weedmar, वीडमार, fernoxone, to 4 d, 2 for d, two 4 d, tu four d, too four dee, 2 4 dee, weedar, वीडमर, बीडमार, टु फोर डी, टू फोर्टी, வீட்மார், வீடுமார், பெர்னாக்சோன், டூ ஃபோர் டீ, டூ போர் டீ, டூஃபோர்டி]
- code: clodinafop_metsulfuron
  kind: herbicide
  name: {en: clodinafop with metsulfuron methyl, hi: क्लोडिनाफॉप और मेटसल्फ्यूरॉन मिथाइल का मिश्रण, ta: குளோடினாஃபாப் மெட்சல்ஃப்யூரான் மெத்தில் கலவை}
  brands: [vesta, वेस्टा]
- code: imazethapyr_imazamox
  kind: herbicide
  name: {en: imazethapyr with imazamox, hi: इमाज़ेथापायर और इमाज़ामॉक्स का मिश्रण, ta: இமாசெதாபைர் இமாசமாக்ஸ் கலவை}
- code: propaquizafop_oxyfluorfen
  kind: herbicide
  name: {en: propaquizafop with oxyfluorfen, hi: प्रोपाक्विज़ाफॉप और ऑक्सीफ्लोरफेन का मिश्रण, ta: புரோபாகுயிசாஃபாப் ஆக்ஸிஃப்ளூர்ஃபென் கலவை}
  brands: [dekel]
