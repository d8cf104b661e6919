- code: atrazine
  kind: herbicide
  name: {en: atrazine, hi: एट्राज़ीन, ta: அட்ரசின்}
  brands: [atrataf, एट्राजिन, அட்ராசின்]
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
  brands: [kloben, almix, ऑलमिक्स, அல்மிக்ஸ்]
- code: clodinafop
  kind: herbicide
  name: {en: clodinafop, hi: क्लोडिनाफॉप, ta: குளோடினாஃபாப்}
  brands: [topik]
  ambiguous_brands: [topic, टॉपिक, டாபிக்]
- code: diuron
  kind: herbicide
  name: {en: diuron, hi: डाययूरॉन, ta: டையூரான்}
- code: fenoxaprop
  kind: herbicide
  name: {en: fenoxaprop, hi: फेनोक्साप्रॉप, ta: ஃபெனாக்சாப்ராப்}
  brands: [puma super, whip super]
- code: glufosinate
  kind: herbicide
  name: {en: glufosinate, hi: ग्लूफोसिनेट, ta: குளுஃபோசினேட்}
  brands: [sweep power]
  ambiguous_brands: [basta]
- code: glyphosate
  kind: herbicide
  name: {en: glyphosate, hi: ग्लाइफोसेट, ta: கிளைபோசேட்}
  brands: [roundup, round up, राउंड अप, ரவுண்ட் அப், ग्लाइफॉस्फेट, ग्लाइफो, ग्लायसेल, glyphosphate, glycel, glypho, mera 71, राउंडअप, राउंडप, ग्लाइसेल, ग्लाइसिल, मीरा 71, मेरा 71, ரவுண்டப், ரவுண்ட்அப், கிளைசெல், கிளைசில்]
- code: halosulfuron
  kind: herbicide
  name: {en: halosulfuron, hi: हेलोसल्फ्यूरॉन, ta: ஹாலோசல்ஃப்யூரான்}
  brands: [sempra, सेम्प्रा, செம்ப்ரா]
- code: imazethapyr
  kind: herbicide
  name: {en: imazethapyr, hi: इमाज़ेथापायर, ta: இமாசெதாபைர்}
  brands: [परस्यूट, परसूट, பர்சூட், pursuit]
  ambiguous_brands: [lagaam]
- code: isoproturon
  kind: herbicide
  name: {en: isoproturon, hi: आइसोप्रोट्यूरॉन, ta: ஐசோபுரோட்யூரான்}
  brands: [arelon, isoproturan]
- code: metribuzin
  kind: herbicide
  name: {en: metribuzin, hi: मेट्रीब्यूज़िन, ta: மெட்ரிபுசின்}
  aliases: [sencor]
  brands: [सेंकोर, சென்கார்]
- code: metsulfuron
  kind: herbicide
  name: {en: metsulfuron methyl, hi: मेटसल्फ्यूरॉन मिथाइल, ta: மெட்சல்ஃப்யூரான் மெத்தில்}
  aliases: [metsulfuron, algrip]
  brands: [एलग्रिप]
- code: oxadiargyl
  kind: herbicide
  name: {en: oxadiargyl, hi: ऑक्साडायर्जिल, ta: ஆக்சாடையார்ஜில்}
  brands: [topstar]
- code: oxyfluorfen
  kind: herbicide
  name: {en: oxyfluorfen, hi: ऑक्सीफ्लोरफेन, ta: ஆக்ஸிஃப்ளூர்ஃபென்}
  brands: [oxygold]
  ambiguous_brands: [goal, गोल, கோல்]
- code: paraquat
  kind: herbicide
  name: {en: paraquat, hi: पैराक्वाट, ta: பாராகுவாட்}
  brands: [gramoxone, ग्रामोक्सॉन, ग्रामेक्सोन, पैराकाट, पेराक्वेट, पैराक्वेट, पेराक्वाट, para quat, பாராகாட், பேராகுவாட், ग्रामोक्सोन, கிராமக்சோன், பாராக்வாட்]
- code: pendimethalin
  kind: herbicide
  name: {en: pendimethalin, hi: पेंडीमेथालिन, ta: பெண்டிமெத்தலின்}
  brands: [pendi, stomp, स्टाम्प दवा, पेंडी, ஸ்டாம்ப் மருந்து]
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
  brands: [rifit, sofit, रिफिट, ரிஃபிட்]
- code: propaquizafop
  kind: herbicide
  name: {en: propaquizafop, hi: प्रोपाक्विज़ाफॉप, ta: புரோபாகுயிசாஃபாப்}
  ambiguous_brands: [agil, एजिल]
- code: pyrazosulfuron
  kind: herbicide
  name: {en: pyrazosulfuron, hi: पायराज़ोसल्फ्यूरॉन, ta: பைரசோசல்ஃப்யூரான்}
  ambiguous_brands: [saathi]
- code: pyrithiobac
  kind: herbicide
  name: {en: pyrithiobac sodium, hi: पायरीथायोबैक सोडियम, ta: பைரிதயோபேக் சோடியம்}
  brands: [hitweed]
- code: pyroxasulfone
  kind: herbicide
  name: {en: pyroxasulfone, hi: पायरोक्सासल्फोन, ta: பைராக்சாசல்ஃபோன்}
  brands: [awkira]
- code: quizalofop
  kind: herbicide
  name: {en: quizalofop ethyl, hi: क्विज़ालोफॉप इथाइल, ta: குயிசலோஃபாப் எத்தில்}
  aliases: [quizalofop, targa super]
  brands: [targa, टरगा, टारगा, டர்கா, டார்கா]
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
- code: two_four_d
  kind: herbicide
  name: {en: '2,4-D', hi: '2,4-डी', ta: '2,4-டி'}
  brands: [24 d, 24d, two four d, tu for di, टू फोर डी, टू फॉर डी, 24 डी, दो चार डी, टूफोरडी, two for d, too for d, 2 4 di, 2 4 டீ, டூ ஃபோர் டி, டூ போர் டி, 24 டி, weedmar, वीडमार, fernoxone]
