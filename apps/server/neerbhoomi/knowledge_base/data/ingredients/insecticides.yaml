- code: abamectin
  kind: insecticide
  name: {en: abamectin, hi: एबामेक्टिन, ta: அபாமெக்டின்}
  brands: [vertimec]
- code: acephate
  kind: insecticide
  name: {en: acephate, hi: एसीफेट, ta: அசிபேட்}
  brands: [asataf, starthene, ऐसीफेट, அசிப்பேட், असाटाफ, அசாடாப்]
- code: acetamiprid
  kind: insecticide
  name: {en: acetamiprid, hi: एसिटामिप्रिड, ta: அசிடாமிப்ரிட்}
  ambiguous_brands: [manik, pride, प्राइड]
- code: bifenthrin
  kind: insecticide
  name: {en: bifenthrin, hi: बाइफेंथ्रिन, ta: பைஃபென்த்ரின்}
  brands: [talstar]
- code: buprofezin
  kind: insecticide
  name: {en: buprofezin, hi: बुप्रोफेज़िन, ta: புப்ரோஃபெசின்}
  ambiguous_brands: [applaud]
- code: carbosulfan
  kind: insecticide
  name: {en: carbosulfan, hi: कार्बोसल्फान, ta: கார்போசல்பான்}
  ambiguous_brands: [marshal, मार्शल]
- code: cartap
  kind: insecticide
  name: {en: cartap hydrochloride, hi: कारटाप हाइड्रोक्लोराइड, ta: கார்டாப் ஹைட்ரோகுளோரைடு}
  aliases: [cartap, padan]
  brands: [caldan, कारटाप, கார்டாப், पडान, कैल्डान, படான்]
- code: chlorantraniliprole
  kind: insecticide
  name: {en: chlorantraniliprole, hi: क्लोरएंट्रानिलिप्रोल, ta: குளோரான்ட்ரானிலிப்ரோல்}
  aliases: [coragen, कोराजन, கோராஜன்]
  brands: [ferterra, korajan, corajen, koragen, कोरेजन, कोराजिन, rynaxypyr, कोराजेन, கொராஜன், கோரஜன், फरटेरा, ஃபெர்டெரா, பெர்டெரா]
- code: chlorfenapyr
  kind: insecticide
  name: {en: chlorfenapyr, hi: क्लोरफेनापायर, ta: குளோர்ஃபெனாபைர்}
  ambiguous_brands: [intrepid]
- code: chlorpyrifos
  kind: insecticide
  name: {en: chlorpyrifos, hi: क्लोरपायरीफॉस, ta: குளோர்பைரிபாஸ்}
  brands: [dursban, chloropyriphos, क्लोरोपायरीफास, डर्सबान, डरसबान, டர்ஸ்பான், டர்ஸ்பன், குளோரிபைரிபாஸ், குளோர்பைரிஃபாஸ்]
  ambiguous_brands: [क्लोरो, chloro, குளோரோ]
- code: clothianidin
  kind: insecticide
  name: {en: clothianidin, hi: क्लोथियानिडिन, ta: குளோதியானிடின்}
  brands: [dantotsu]
- code: cyantraniliprole
  kind: insecticide
  name: {en: cyantraniliprole, hi: सायनट्रानिलिप्रोल, ta: சயன்ட்ரானிலிப்ரோல்}
  brands: [benevia]
- code: cypermethrin
  kind: insecticide
  name: {en: cypermethrin, hi: साइपरमेथ्रिन, ta: சைபர்மெத்ரின்}
  brands: [cymbush, cyper, साइपर]
- code: deltamethrin
  kind: insecticide
  name: {en: deltamethrin, hi: डेल्टामेथ्रिन, ta: டெல்டாமெத்ரின்}
  brands: [decis, डेसिस, டெசிஸ்]
- code: diafenthiuron
  kind: insecticide
  name: {en: diafenthiuron, hi: डायफेंथियूरॉन, ta: டயாஃபென்தியூரான்}
  brands: [pegasus, पेगासस, பெகாசஸ்]
  ambiguous_brands: [polo, पोलो, போலோ]
- code: dimethoate
  kind: insecticide
  name: {en: dimethoate, hi: डाइमेथोएट, ta: டைமெத்தோயேட்}
  brands: [tafgor, रोगर, ரோகர், rogar, टैफगोर, ரோகோர், டாஃப்கார்]
  ambiguous_brands: [roger]
- code: dinotefuran
  kind: insecticide
  name: {en: dinotefuran, hi: डाइनोटेफ्यूरान, ta: டைனோடெஃப்யூரான்}
  brands: [osheen]
  ambiguous_brands: [token]
- code: emamectin
  kind: insecticide
  name: {en: emamectin benzoate, hi: इमामेक्टिन बेंज़ोएट, ta: எமாமெக்டின் பென்சோயேட்}
  aliases: [emamectin]
  brands: [इमामेक्टिन, எமாமெக்டின், प्रोक्लेम, புரோக்ளைம்]
  ambiguous_brands: [proclaim, missile]
- code: ethion
  kind: insecticide
  name: {en: ethion, hi: इथियॉन, ta: எத்தியான்}
  brands: [fosmite]
- code: fenpropathrin
  kind: insecticide
  name: {en: fenpropathrin, hi: फेनप्रोपैथ्रिन, ta: ஃபென்புரோபாத்ரின்}
  brands: [meothrin]
- code: fenvalerate
  kind: insecticide
  name: {en: fenvalerate, hi: फेनवलरेट, ta: ஃபென்வலரேட்}
- code: fipronil
  kind: insecticide
  name: {en: fipronil, hi: फिप्रोनिल, ta: ஃபிப்ரோனில்}
  brands: [रीजेंट, ரீஜென்ட், regent]
- code: flonicamid
  kind: insecticide
  name: {en: flonicamid, hi: फ्लोनिकामिड, ta: ஃப்ளோனிகாமிட்}
  aliases: [ulala]
  brands: [उलाला, உலாலா]
- code: flubendiamide
  kind: insecticide
  name: {en: flubendiamide, hi: फ्लूबेंडामाइड, ta: ஃப்ளூபெண்டியாமைடு}
  brands: [takumi]
  ambiguous_brands: [fame, फेम, ஃபேம்]
- code: imidacloprid
  kind: insecticide
  name: {en: imidacloprid, hi: इमिडाक्लोप्रिड, ta: இமிடாகுளோபிரிட்}
  aliases: [confidor]
  brands: [imida, gaucho, tatamida, इमिडा, कॉन्फिडोर, இமிடா, கான்பிடார்]
  ambiguous_brands: [admire]
- code: indoxacarb
  kind: insecticide
  name: {en: indoxacarb, hi: इंडोक्साकार्ब, ta: இண்டாக்சாகார்ப்}
  brands: [avaunt]
- code: lambda_cyhalothrin
  kind: insecticide
  name: {en: lambda-cyhalothrin, hi: लैम्डा साइहैलोथ्रिन, ta: லாம்டா சைஹாலோத்ரின்}
  brands: [lambda, cyhalothrin, लैम्डा, லாம்டா, karate, कराटे, கராத்தே]
- code: malathion
  kind: insecticide
  name: {en: malathion, hi: मैलाथियान, ta: மாலத்தியான்}
  brands: [cythion, melathion, मेलाथियोन, மாலதியான், மேலத்தியான், malathiyan]
- code: novaluron
  kind: insecticide
  name: {en: novaluron, hi: नोवालुरॉन, ta: நொவலூரான்}
  brands: [rimon]
- code: profenofos
  kind: insecticide
  name: {en: profenofos, hi: प्रोफेनोफॉस, ta: புரோபனோபாஸ்}
  brands: [curacron, profex, प्रोफेक्स, क्यूराक्रॉन, குராக்ரான், புரோபெக்ஸ்]
- code: propargite
  kind: insecticide
  name: {en: propargite, hi: प्रोपरगाइट, ta: புரோபார்கைட்}
  brands: [omite, ओमाइट, ஓமைட்]
- code: pymetrozine
  kind: insecticide
  name: {en: pymetrozine, hi: पाइमेट्रोज़िन, ta: பைமெட்ரோசின்}
  ambiguous_brands: [chess, चेस]
- code: pyriproxyfen
  kind: insecticide
  name: {en: pyriproxyfen, hi: पायरीप्रॉक्सीफेन, ta: பைரிப்ராக்ஸிஃபென்}
- code: quinalphos
  kind: insecticide
  name: {en: quinalphos, hi: क्विनालफॉस, ta: குயினால்பாஸ்}
  brands: [ekalux, एकालक्स, எக்காலக்ஸ், एकालक्श, இக்காலக்ஸ், ஈகாலக்ஸ்]
- code: spinetoram
  kind: insecticide
  name: {en: spinetoram, hi: स्पिनेटोरम, ta: ஸ்பைனிடோரம்}
  ambiguous_brands: [delegate, डेलीगेट]
- code: spinosad
  kind: insecticide
  name: {en: spinosad, hi: स्पिनोसैड, ta: ஸ்பினோசாட்}
  ambiguous_brands: [tracer, ट्रेसर]
- code: spiromesifen
  kind: insecticide
  name: {en: spiromesifen, hi: स्पाइरोमेसिफेन, ta: ஸ்பைரோமெசிஃபென்}
  brands: [oberon, ओबेरॉन, ஓபரான்]
- code: thiacloprid
  kind: insecticide
  name: {en: thiacloprid, hi: थायाक्लोप्रिड, ta: தயாகுளோபிரிட்}
- code: thiamethoxam
  kind: insecticide
  name: {en: thiamethoxam, hi: थायामेथोक्सम, ta: தயாமெத்தாக்சம்}
  aliases: [actara]
  brands: [एकतारा, एक्टारा, அக்டாரா, ஆக்டாரா]
  ambiguous_brands: [cruiser]
- code: thiodicarb
  kind: insecticide
  name: {en: thiodicarb, hi: थायोडिकार्ब, ta: தயோடிகார்ப்}
  brands: [larvin]
- code: triflumezopyrim
  kind: insecticide
  name: {en: triflumezopyrim, hi: ट्राइफ्लूमेज़ोपाइरिम, ta: டிரைஃப்ளூமெசோபைரிம்}
  aliases: [pexalon]
- code: fipronil_imidacloprid
  kind: insecticide
  name: {en: fipronil with imidacloprid, hi: फिप्रोनिल और इमिडाक्लोप्रिड का मिश्रण, ta: ஃபிப்ரோனில் இமிடாகுளோபிரிட் கலவை}
  brands: [lesenta, लेसेंटा]
- code: fipronil_flonicamid
  kind: insecticide
  name: {en: fipronil with flonicamid, hi: फिप्रोनिल और फ्लोनिकामिड का मिश्रण, ta: ஃபிப்ரோனில் ஃப்ளோனிகாமிட் கலவை}
- code: thiamethoxam_lambda_cyhalothrin
  kind: insecticide
  name: {en: thiamethoxam with lambda-cyhalothrin, hi: थायामेथोक्सम और लैम्डा साइहैलोथ्रिन का मिश्रण, ta: தயாமெத்தாக்சம் லாம்டா சைஹாலோத்ரின் கலவை}
  brands: [alika, अलिका]
- code: imidacloprid_lambda_cyhalothrin
  kind: insecticide
  name: {en: imidacloprid with lambda-cyhalothrin, hi: इमिडाक्लोप्रिड और लैम्डा साइहैलोथ्रिन का मिश्रण, ta: இமிடாகுளோபிரிட் லாம்டா சைஹாலோத்ரின் கலவை}
- code: emamectin_thiamethoxam
  kind: insecticide
  name: {en: emamectin benzoate with thiamethoxam, hi: इमामेक्टिन बेंज़ोएट और थायामेथोक्सम का मिश्रण, ta: எமாமெக்டின் பென்சோயேட் தயாமெத்தாக்சம் கலவை}
- code: profenofos_cypermethrin
  kind: insecticide
  name: {en: profenofos with cypermethrin, hi: प्रोफेनोफॉस और साइपरमेथ्रिन का मिश्रण, ta: புரோபனோபாஸ் சைபர்மெத்ரின் கலவை}
  brands: [profex super, polytrin, प्रोफेक्स सुपर]
