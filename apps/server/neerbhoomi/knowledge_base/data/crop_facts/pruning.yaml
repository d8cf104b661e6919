- kinds: [grow.pruning]
  crops: [mango, litchi, sapota, jackfruit, cashew, citrus, amla]
  text:
    en: 'Prune right after harvest: remove dead, diseased and crossing branches and shoots below the graft, so that light reaches the centre. Cover large cuts with Bordeaux paste.'
    hi: 'तुड़ाई के तुरंत बाद छंटाई करें: सूखी, रोगी, उलझी डालियां और कलम के नीचे के कल्ले हटाएं ताकि धूप अंदर जाए। बड़े कटाव पर बोर्डो पेस्ट लगाएं।'
    ta: 'அறுவடை முடிந்ததும் கவாத்து செய்யுங்கள்: காய்ந்த, நோயுற்ற, குறுக்குக் கிளைகளையும் ஒட்டுக்குக் கீழுள்ள துளிர்களையும் நீக்குங்கள். பெரிய வெட்டுகளில் போர்டோ பசை பூசுங்கள்.'
  sources: [model_written]

- kinds: [grow.pruning]
  crops: [guava]
  text:
    en: Prune 10 to 15 centimetres off last season's guava shoots in February or March, and again in September or October. Fruit comes on the new side shoots.
    hi: अमरूद की पिछले मौसम की टहनियों के सिरे फरवरी-मार्च में और फिर सितंबर-अक्टूबर में 10 से 15 सेंटीमीटर काटें। फल नई शाखाओं पर आता है।
    ta: கொய்யாவில் கடந்த பருவக் கிளை நுனிகளைப் பிப்ரவரி, மார்ச்சிலும், மீண்டும் செப்டம்பர், அக்டோபரிலும் 10 முதல் 15 சென்டிமீட்டர் வெட்டுங்கள். புதிய பக்கக் கிளைகளில்தான் காய் பிடிக்கும்.
  sources: [tnau_horticulture]

- kinds: [grow.pruning]
  crops: [pomegranate]
  text:
    en: After harvest, shorten last season's pomegranate shoots by a third, and remove dry and diseased wood. Disinfect the shears between trees.
    hi: तुड़ाई के बाद अनार की पिछले मौसम की टहनियां एक तिहाई काटें और सूखी, रोगी लकड़ी हटाएं। हर पेड़ के बाद कैंची को कीटाणुरहित करें।
    ta: அறுவடைக்குப் பின் மாதுளையின் கடந்த பருவக் கிளைகளை மூன்றில் ஒரு பங்கு வெட்டி, காய்ந்த, நோயுற்ற கிளைகளை நீக்குங்கள். ஒவ்வொரு மரத்துக்கும் கத்தரியைக் கிருமிநீக்கம் செய்யுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [grow.pruning]
  crops: [apple, pear, peach, plum]
  text:
    en: Prune in December or January, while the tree is leafless. Remove dead, diseased and crowded branches to open the centre, and seal the large cuts.
    hi: छंटाई दिसंबर या जनवरी में करें, जब पेड़ पर पत्ते न हों। सूखी, रोगी और घनी डालियां हटाकर बीच खोलें और बड़े कटाव पर लेप लगाएं।
    ta: இலையுதிர்ந்த டிசம்பர் அல்லது ஜனவரியில் கவாத்து செய்யுங்கள். காய்ந்த, நோயுற்ற, நெருக்கமான கிளைகளை நீக்கி, பெரிய வெட்டுகளில் பசை பூசுங்கள்.
  sources: [tnau_horticulture, model_written]

- kinds: [grow.pruning]
  crops: [jasmine]
  text:
    en: Cut jasmine back to 50 centimetres above the ground in the last week of November, then manure it. Pruning in August or September gives off-season flowers.
    hi: मोगरे को नवंबर के आखिरी हफ्ते में ज़मीन से 50 सेंटीमीटर ऊपर काटें, फिर खाद दें। अगस्त या सितंबर की छंटाई से बेमौसम फूल मिलते हैं।
    ta: மல்லிகையை நவம்பர் கடைசி வாரத்தில் தரையிலிருந்து 50 சென்டிமீட்டர் உயரத்தில் கவாத்து செய்து உரமிடுங்கள். ஆகஸ்ட், செப்டம்பரில் கவாத்து செய்தால் இடைப்பருவத்தில் பூக்கும்.
  sources: [tnau_horticulture]

- kinds: [grow.pruning]
  crops: [rose]
  text:
    en: 'Prune roses in October: shorten strong shoots by half, just above an outward bud, and remove weak and dry ones. Then manure and water them.'
    hi: 'गुलाब की छंटाई अक्टूबर में करें: मज़बूत टहनियां बाहर की आंख के ठीक ऊपर से आधी काटें और कमज़ोर, सूखी हटा दें। फिर खाद और पानी दें।'
    ta: 'ரோஜாவை அக்டோபரில் கவாத்து செய்யுங்கள்: வலுவான கிளைகளை வெளிப்புறக் கணுவுக்கு மேலே பாதியாக வெட்டி, மெலிந்த, காய்ந்தவற்றை நீக்குங்கள். பிறகு உரமிட்டு நீர் பாய்ச்சுங்கள்.'
  sources: [tnau_horticulture, model_written]

- kinds: [grow.pruning]
  crops: [grapes]
  text:
    en: In north India prune grapes once, in January. In the west and south, cut back hard in April and prune for fruit in October.
    hi: उत्तर भारत में अंगूर की छंटाई एक बार, जनवरी में करें। पश्चिम और दक्षिण में अप्रैल में गहरी और अक्टूबर में फल वाली छंटाई करें।
    ta: வட இந்தியாவில் திராட்சையை ஜனவரியில் ஒருமுறை கவாத்து செய்யுங்கள். மேற்கிலும் தெற்கிலும் ஏப்ரலில் ஆழமாகவும், அக்டோபரில் காய்ப்புக்காகவும் கவாத்து செய்யுங்கள்.
  sources: [model_written]

- kinds: [grow.pruning]
  crops: [drumstick]
  text:
    en: Pinch the tip of young drumstick at waist height so that it branches. After harvest, cut the tree back to about a metre, then manure and water it.
    hi: सहजन का सिरा कमर की ऊंचाई पर तोड़ दें ताकि शाखाएं निकलें। तुड़ाई के बाद पेड़ को करीब एक मीटर पर काटकर खाद और पानी दें।
    ta: முருங்கை இடுப்பு உயரம் வந்ததும் நுனியைக் கிள்ளினால் கிளைக்கும். அறுவடைக்குப் பின் சுமார் ஒரு மீட்டர் உயரத்தில் வெட்டி, உரமிட்டு நீர் பாய்ச்சுங்கள்.
  sources: [model_written]

- kinds: [grow.pruning]
  crops: [chickpea, pigeon_pea, marigold]
  text:
    en: Nip off the top of each plant at about 30 to 45 days, before it flowers. It then makes more branches and more flowers.
    hi: करीब 30 से 45 दिन पर, फूल आने से पहले, हर पौधे का सिरा तोड़ दें। इससे शाखाएं और फूल ज़्यादा आते हैं।
    ta: சுமார் 30 முதல் 45 நாளில், பூக்கும் முன், ஒவ்வொரு செடியின் நுனியையும் கிள்ளுங்கள். கிளைகளும் பூக்களும் கூடும்.
  sources: [model_written]
