# Crops that are recognized by name although the knowledge base has no guide for them.
- code: okra
  name: { en: okra, hi: भिंडी, ta: வெண்டை }
  aliases: [bhindi, bhendi, lady finger, ladies finger, ladys finger, vendai, vendakkai, வெண்டைக்காய்]
- code: garlic
  name: { en: garlic, hi: लहसुन, ta: பூண்டு }
  aliases: [lahsun, lehsun, lasun, poondu]
- code: ginger
  name: { en: ginger, hi: अदरक, ta: இஞ்சி }
  aliases: [adrak, inji]
- code: papaya
  name: { en: papaya, hi: पपीता, ta: பப்பாளி }
  aliases: [papita, pappali]
- code: guava
  name: { en: guava, hi: अमरूद, ta: கொய்யா }
  aliases: [amrud, amrood, koyya]
- code: pomegranate
  name: { en: pomegranate, hi: अनार, ta: மாதுளை }
  aliases: [anar, mathulai]
- code: apple
  name: { en: apple, hi: सेब, ta: ஆப்பிள் }
  aliases: [seb]
- code: litchi
  name: { en: litchi, hi: लीची, ta: லிச்சி }
  aliases: [lychee]
- code: sapota
  name: { en: sapota, hi: चीकू, ta: சப்போட்டா }
  aliases: [chiku, chikoo]
- code: jackfruit
  name: { en: jackfruit, hi: कटहल, ta: பலா }
  aliases: [kathal]
- code: pineapple
  name: { en: pineapple, hi: अनानास, ta: அன்னாசி }
  aliases: [ananas]
- code: amla
  name: { en: amla, hi: आँवला, ta: நெல்லி }
  aliases: [aonla, gooseberry, நெல்லிக்காய்]
- code: ber
  name: { en: ber, hi: बेर, ta: இலந்தை }
  aliases: [jujube]
- code: strawberry
  name: { en: strawberry, hi: स्ट्रॉबेरी, ta: ஸ்ட்ராபெர்ரி }
- code: peach
  name: { en: peach, hi: आड़ू, ta: பீச் }
- code: pear
  name: { en: pear, hi: नाशपाती, ta: பேரிக்காய் }
- code: custard_apple
  name: { en: custard apple, hi: सीताफल, ta: சீத்தாப்பழம் }
  aliases: [sitafal]
- code: dragon_fruit
  name: { en: dragon fruit, hi: ड्रैगन फ्रूट, ta: டிராகன் பழம் }
- code: muskmelon
  name: { en: muskmelon, hi: खरबूजा, ta: முலாம்பழம் }
  aliases: [kharbuja, kharbooja]
- code: pumpkin
  name: { en: pumpkin, hi: कद्दू, ta: பரங்கிக்காய் }
  aliases: [kaddu, பூசணி, poosani]
- code: bottle_gourd
  name: { en: bottle gourd, hi: लौकी, ta: சுரைக்காய் }
  aliases: [lauki, louki, ghiya, घीया, suraikkai]
- code: bitter_gourd
  name: { en: bitter gourd, hi: करेला, ta: பாகற்காய் }
  aliases: [karela, பாகல், pavakkai]
- code: ridge_gourd
  name: { en: ridge gourd, hi: तोरई, ta: பீர்க்கங்காய் }
  aliases: [torai, turai, sponge gourd, peerkangai]
- code: snake_gourd
  name: { en: snake gourd, hi: चिचिंडा, ta: புடலங்காய் }
  aliases: [புடலை, pudalai]
- code: pointed_gourd
  name: { en: pointed gourd, hi: परवल, ta: கம்புப்புடலை }
  aliases: [parwal, parval]
- code: capsicum
  name: { en: capsicum, hi: शिमला मिर्च, ta: குடைமிளகாய் }
  aliases: [shimla mirch, bell pepper]
- code: carrot
  name: { en: carrot, hi: गाजर, ta: கேரட் }
  aliases: [gajar]
- code: radish
  name: { en: radish, hi: मूली, ta: முள்ளங்கி }
  aliases: [mooli, muli, mullangi]
- code: beetroot
  name: { en: beetroot, hi: चुकंदर, ta: பீட்ரூட் }
  aliases: [chukandar]
- code: spinach
  name: { en: spinach, hi: पालक, ta: கீரை }
  aliases: [palak, keerai]
- code: beans
  name: { en: beans, hi: सेम, ta: அவரை }
  aliases: [bean, french bean, rajma, राजमा, பீன்ஸ், avarai]
- code: cowpea
  name: { en: cowpea, hi: लोबिया, ta: தட்டைப்பயறு }
  aliases: [cow pea, lobia, காராமணி, karamani]
- code: guar
  name: { en: guar, hi: ग्वार, ta: கொத்தவரை }
  aliases: [gwar, cluster bean]
- code: horse_gram
  name: { en: horse gram, hi: कुलथी, ta: கொள்ளு }
  aliases: [kulthi, kollu]
- code: moth_bean
  name: { en: moth bean, hi: मोठ, ta: நரிப்பயறு }
- code: drumstick
  name: { en: drumstick, hi: सहजन, ta: முருங்கை }
  aliases: [moringa, sahjan, murungai]
- code: sweet_potato
  name: { en: sweet potato, hi: शकरकंद, ta: சர்க்கரைவள்ளி }
  aliases: [shakarkand]
- code: colocasia
  name: { en: colocasia, hi: अरबी, ta: சேப்பங்கிழங்கு }
  aliases: [arbi, taro]
- code: coriander
  name: { en: coriander, hi: धनिया, ta: கொத்தமல்லி }
  aliases: [dhaniya, dhania, kothamalli]
- code: cumin
  name: { en: cumin, hi: जीरा, ta: சீரகம் }
  aliases: [jeera, jira]
- code: fenugreek
  name: { en: fenugreek, hi: मेथी, ta: வெந்தயம் }
  aliases: [methi]
- code: fennel
  name: { en: fennel, hi: सौंफ, ta: சோம்பு }
  aliases: [saunf]
- code: isabgol
  name: { en: isabgol, hi: ईसबगोल, ta: இசப்கோல் }
  aliases: [psyllium]
- code: mint
  name: { en: mint, hi: पुदीना, ta: புதினா }
  aliases: [mentha, pudina, मेंथा]
- code: black_pepper
  name: { en: black pepper, hi: काली मिर्च, ta: மிளகு }
  aliases: [kali mirch, pepper]
- code: cardamom
  name: { en: cardamom, hi: इलायची, ta: ஏலக்காய் }
  aliases: [elaichi]
- code: coffee
  name: { en: coffee, hi: कॉफी, ta: காபி }
- code: rubber
  name: { en: rubber, hi: रबर, ta: ரப்பர் }
- code: arecanut
  name: { en: arecanut, hi: सुपारी, ta: பாக்கு }
  aliases: [areca, betel nut, supari]
- code: betel_vine
  name: { en: betel vine, hi: पान, ta: வெற்றிலை }
  aliases: [betel]
- code: cashew
  name: { en: cashew, hi: काजू, ta: முந்திரி }
  aliases: [cashewnut, kaju, munthiri]
- code: oil_palm
  name: { en: oil palm, hi: ऑयल पाम, ta: எண்ணெய்ப் பனை }
- code: jute
  name: { en: jute, hi: जूट, ta: சணல் }
  aliases: [patsan, पटसन]
- code: tobacco
  name: { en: tobacco, hi: तंबाकू, ta: புகையிலை }
  aliases: [tambaku]
- code: linseed
  name: { en: linseed, hi: अलसी, ta: ஆளி விதை }
  aliases: [alsi, flax]
- code: berseem
  name: { en: berseem, hi: बरसीम, ta: பெர்சீம் }
  aliases: [barseem]
- code: mulberry
  name: { en: mulberry, hi: शहतूत, ta: மல்பெரி }
- code: marigold
  name: { en: marigold, hi: गेंदा, ta: செண்டுமல்லி }
  aliases: [genda, சாமந்தி]
- code: rose
  name: { en: rose, hi: गुलाब, ta: ரோஜா }
  aliases: [gulab]
- code: jasmine
  name: { en: jasmine, hi: चमेली, ta: மல்லிகை }
  aliases: [mogra, malligai]
- code: tuberose
  name: { en: tuberose, hi: रजनीगंधा, ta: சம்பங்கி }
  aliases: [rajnigandha]
