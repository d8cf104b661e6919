# Given only for a crop that has neither a fact of its own nor an answer in its guide.
- kinds: [sow.land]
  text:
    en: Most crops want well-drained loam. Plough once deeply, harrow twice, level the field and mix in 4 to 5 tonnes of rotted manure an acre.
    hi: ज़्यादातर फसलों को अच्छे निकास वाली दोमट चाहिए। एक गहरी जुताई और दो हैरो के बाद खेत समतल करें और प्रति एकड़ 4 से 5 टन सड़ी गोबर खाद मिलाएं।
    ta: பெரும்பாலான பயிர்களுக்கு வடிகால் வசதியுள்ள வண்டல் மண் ஏற்றது. ஒருமுறை ஆழமாகவும் இருமுறை மேலாகவும் உழுது, சமன்படுத்தி, ஏக்கருக்கு 4 முதல் 5 டன் மக்கிய எரு இடுங்கள்.
  sources: [model_written]

- kinds: [sow.depth]
  text:
    en: 'As a rule, sow a seed three times as deep as it is thick: about 1 centimetre for fine seed, and 3 to 5 for large seed.'
    hi: 'आम नियम है कि बीज अपनी मोटाई से तीन गुना गहरा जाए: बारीक बीज करीब 1 सेंटीमीटर और मोटा 3 से 5 सेंटीमीटर।'
    ta: 'பொதுவாக விதையின் பருமனைப் போல மூன்று மடங்கு ஆழம்: சிறு விதைக்கு 1 சென்டிமீட்டர், பெரிய விதைக்கு 3 முதல் 5.'
  sources: [model_written]

- kinds: [sow.nursery]
  text:
    en: Sow treated seed thinly on a raised, manured bed or in trays, and water lightly each day. Most seedlings are ready in four to six weeks; for trees, buy grafted saplings.
    hi: उपचारित बीज खाद मिली ऊंची क्यारी या ट्रे में छितरा बोएं और रोज़ हल्का पानी दें। ज़्यादातर पौध चार से छह हफ़्ते में तैयार होती है; पेड़ों के लिए कलमी पौधे लें।
    ta: நேர்த்தி செய்த விதையை எருவிட்ட மேட்டுப்பாத்தியிலோ குழித்தட்டிலோ விதைத்து, தினமும் லேசாக நீர் விடுங்கள். நான்கு முதல் ஆறு வாரத்தில் நாற்று தயார்; மரங்களுக்கு ஒட்டுக்கன்று வாங்குங்கள்.
  sources: [model_written]

- kinds: [sow.intercrop]
  text:
    en: Between wide rows or young trees, a short pulse such as green gram, black gram or cowpea suits best. Avoid a tall or thirsty crop.
    hi: चौड़ी कतारों या छोटे पेड़ों के बीच मूंग, उड़द या लोबिया जैसी छोटी दलहन सबसे ठीक है। ऊंची या ज़्यादा पानी वाली फसल न लें।
    ta: அகன்ற வரிசைகள் அல்லது இளம் மரங்களுக்கு இடையே பாசிப்பயறு, உளுந்து, தட்டைப்பயறு ஏற்றவை. உயரமான, அதிக நீர் கேட்கும் பயிர் வேண்டாம்.
  sources: [model_written]

- kinds: [grow.general, grow.tillering, grow.flowering, grow.size]
  text:
    en: Remove weeds, keep the moisture even and give the manure and fertilizer that are due. If the crop is still weak, spray 75 grams of 19-19-19 per 15-litre tank in the evening.
    hi: खरपतवार निकालें, नमी एकसार रखें और तय खाद दें। फसल फिर भी कमज़ोर रहे तो शाम को 15 लीटर की टंकी में 75 ग्राम 19-19-19 छिड़कें।
    ta: களை எடுத்து, சீரான ஈரம் காத்து, உரிய எருவும் உரமும் இடுங்கள். அப்போதும் பலவீனமானால் மாலையில் 15 லிட்டர் டேங்குக்கு 75 கிராம் 19-19-19 தெளியுங்கள்.
  sources: [model_written]

- kinds: [harvest.storage]
  text:
    en: Store only sound produce. Keep grain and seed fully dry, in clean bags off the floor; keep fruit and vegetables cool, shaded and aired, and sell them soon.
    hi: सिर्फ़ साबुत उपज रखें। दाना और बीज पूरा सुखाकर साफ़ बोरियों में फ़र्श से ऊपर रखें; फल-सब्ज़ी ठंडी, छायादार, हवादार जगह रखें और जल्दी बेचें।
    ta: சேதமில்லாததை மட்டும் சேமியுங்கள். தானியத்தை நன்கு உலர்த்திச் சுத்தமான சாக்கில் தரையில் படாமல் வையுங்கள்; காய்கனிகளைக் குளிர்ந்த, காற்றோட்டமான நிழலில் வைத்து விரைவில் விற்றுவிடுங்கள்.
  sources: [model_written]
