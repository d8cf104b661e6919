# What is done to the produce between harvest and sale.
- kinds: [harvest.processing]
  crops: [turmeric]
  text:
    en: Boil washed turmeric within three days of digging, for 45 to 60 minutes, until a stick passes through. Dry it in the sun for 10 to 15 days, until it snaps, and then polish it.
    hi: हल्दी को खुदाई के तीन दिन में धोकर 45 से 60 मिनट उबालें, जब तक तीली आर-पार न हो। फिर 10 से 15 दिन धूप में कड़क होने तक सुखाकर पॉलिश करें।
    ta: மஞ்சளைத் தோண்டிய மூன்று நாளுக்குள் கழுவி, குச்சி இறங்கும் வரை 45 முதல் 60 நிமிடம் வேகவையுங்கள். 10 முதல் 15 நாள் வெயிலில் ஒடியும் வரை உலர்த்தி மெருகேற்றுங்கள்.
  sources: [model_written]

- kinds: [harvest.processing]
  crops: [onion, garlic]
  text:
    en: Dry the bulbs with their tops in the field for 3 to 5 days, then in the shade for 10 to 12 days. Cut the tops, leaving a short neck.
    hi: गांठों को पत्तों समेत 3 से 5 दिन खेत में, फिर 10 से 12 दिन छाया में सुखाएं। थोड़ी गर्दन छोड़कर पत्ते काटें।
    ta: தாளுடன் 3 முதல் 5 நாள் வயலிலும், பிறகு 10 முதல் 12 நாள் நிழலிலும் உலர்த்துங்கள். சிறு கழுத்து விட்டுத் தாளை வெட்டுங்கள்.
  sources: [model_written]

- kinds: [harvest.processing]
  crops: [mango, banana, papaya, sapota]
  text:
    en: Ripen mature fruit for three to five days in a closed room or in straw, with a few ripe ones, or in an ethylene chamber. Calcium carbide is banned.
    hi: तैयार फलों को कुछ पके फलों के साथ बंद कमरे या पुआल में तीन से पांच दिन, या एथिलीन चैंबर में पकाएं। कार्बाइड प्रतिबंधित है।
    ta: முற்றிய காய்களைச் சில பழங்களுடன் மூடிய அறையிலோ வைக்கோலிலோ மூன்று முதல் ஐந்து நாள், அல்லது எத்திலீன் அறையில் பழுக்க வையுங்கள். கார்பைடு தடை செய்யப்பட்டது.
  sources: [model_written]

- kinds: [harvest.processing]
  crops: [wheat, rice, barley, maize, sorghum, pearl_millet, finger_millet, small_millets, chilli, coconut, groundnut, mustard, soybean, sesame, chickpea, pigeon_pea, green_gram, black_gram, coriander, cumin, black_pepper]
  text:
    en: Dry it in the sun in a thin layer on a tarpaulin, never on bare soil. Turn it daily and cover it at night, until it is hard or brittle; then cool it before bagging.
    hi: तिरपाल पर पतली परत में धूप में सुखाएं, खुली मिट्टी पर नहीं। रोज़ पलटें और रात को ढकें, जब तक कड़क न हो जाए; ठंडा करके बोरी में भरें।
    ta: வெறும் மண்ணில் அல்லாமல் தார்ப்பாயில் மெல்லியதாகப் பரப்பி வெயிலில் உலர்த்துங்கள். தினமும் கிளறி, இரவில் மூடி, நன்கு காய்ந்ததும் ஆறவிட்டு மூட்டை பிடியுங்கள்.
  sources: [model_written]
